import * as v from 'valibot';

import { createJsonResponse, type StubResponse } from './messages';
import { createStubState, stateUpdateSchema, type StubState } from './state';

const updateBodySchema = v.pipe(v.string(), v.parseJson(), stateUpdateSchema);

/** GET reads `state`, POST sets its scenario or faults, and DELETE resets it. */
export function handleControlRequest(state: StubState, method: string, body: string): StubResponse {
  if (method === 'DELETE') Object.assign(state, createStubState());
  if (method === 'POST') {
    const update = v.safeParse(updateBodySchema, body);
    if (!update.success) {
      const message = v.summarize(update.issues);
      return createJsonResponse({ code: 'invalid_parameter', message }, 400);
    }
    Object.assign(state, update.output);
  }
  return createJsonResponse(state);
}
