import * as v from 'valibot';

import { TEMPERATURE_UNITS, WIND_UNITS } from '@/domain/units';
import { createPersistedStore } from '@/storage/createPersistedStore';

const settingsSchema = v.object({
  windUnit: v.fallback(v.picklist(WIND_UNITS), 'ms'),
  tempUnit: v.fallback(v.picklist(TEMPERATURE_UNITS), 'celsius'),
  defaultStep: v.fallback(v.picklist([1, 3]), 3),
  language: v.fallback(v.picklist(['system', 'ja', 'en']), 'system'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: v.getFallbacks(settingsSchema),
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
