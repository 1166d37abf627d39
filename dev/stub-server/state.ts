import * as v from 'valibot';

import { SCENARIO_NAMES, type ScenarioName } from './weather/scenarios';

const pathPrefix = v.pipe(v.string(), v.startsWith('/'));
const nonNegativeInteger = v.pipe(v.number(), v.integer(), v.minValue(0));

const faultSchema = v.variant('kind', [
  v.strictObject({ pathPrefix, kind: v.literal('delay'), delayMs: nonNegativeInteger }),
  v.strictObject({
    pathPrefix,
    kind: v.literal('rate_limit'),
    retryAfterSeconds: v.optional(nonNegativeInteger),
  }),
  v.strictObject({
    pathPrefix,
    kind: v.picklist(['server_error', 'truncated_body', 'dropped_connection']),
  }),
]);

export const stateUpdateSchema = v.strictObject({
  scenario: v.optional(v.picklist(SCENARIO_NAMES)),
  faults: v.optional(v.array(faultSchema)),
});

export type Fault = v.InferOutput<typeof faultSchema>;

/** Mutable: in-process tests assign its fields, and /control does so over HTTP. */
export interface StubState {
  scenario: ScenarioName;
  /** The first fault whose `pathPrefix` matches a request applies to it. */
  faults: Fault[];
  /** Keyed by path, without the query. */
  requestCounts: Record<string, number>;
}

export function createStubState(scenario: ScenarioName = 'seasonal'): StubState {
  return { scenario, faults: [], requestCounts: {} };
}
