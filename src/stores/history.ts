import * as v from 'valibot';

import { isoTimeSchema, targetTypeSchema } from '@/api/fieldSchemas';
import { isSameTarget, type TargetKey } from '@/domain/target';
import { createPersistedStore } from '@/storage/createPersistedStore';
import { createListSchema } from '@/storage/storedJson';

import { getCurrentTime } from './clock';
import { createId } from './createId';

const MAX_ENTRY_COUNT = 50;

const historyEntrySchema = v.object({
  id: v.string(),
  targetType: targetTypeSchema,
  targetId: v.string(),
  name: v.string(),
  viewedAt: isoTimeSchema,
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

/** `entries` is newest first, with one entry for each target. */
export const useHistoryStore = createPersistedStore<{ entries: HistoryEntry[] }>({
  name: 'history',
  version: 1,
  schema: v.object({ entries: createListSchema(historyEntrySchema) }),
  initialState: { entries: [] },
});

export function recordView(target: TargetKey & { name: string }): void {
  const { targetType, targetId, name } = target;
  const viewedAt = new Date(getCurrentTime()).toISOString();
  updateEntries((entries) => {
    const previous = entries.find((entry) => isSameTarget(entry, target));
    const id = previous?.id ?? createId();
    return [
      { id, targetType, targetId, name, viewedAt },
      ...entries.filter((entry) => entry !== previous),
    ];
  });
}

export function removeHistoryEntry(id: string): void {
  updateEntries((entries) => entries.filter((entry) => entry.id !== id));
}

/** Undoes `removeHistoryEntry`, unless the target has been viewed again since. */
export function restoreHistoryEntry(restored: HistoryEntry): void {
  updateEntries((entries) => {
    if (entries.some((entry) => isSameTarget(entry, restored))) return entries;
    return [...entries, restored].sort(
      (first, second) => Date.parse(second.viewedAt) - Date.parse(first.viewedAt),
    );
  });
}

export function clearHistory(): void {
  updateEntries(() => []);
}

function updateEntries(update: (entries: HistoryEntry[]) => HistoryEntry[]): void {
  useHistoryStore.setState(({ entries }) => ({
    entries: update(entries).slice(0, MAX_ENTRY_COUNT),
  }));
}
