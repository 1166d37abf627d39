import { createJsonResponse, type StubResponse } from './messages';
import type { StubState } from './state';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/**
 * Counts a request for `path` and answers it with `respond`, altered by the matching fault.
 * Resolves to null when the connection is to be dropped.
 */
export async function respondWithFaults(
  state: StubState,
  path: string,
  respond: () => StubResponse,
): Promise<StubResponse | null> {
  state.requestCounts[path] = (state.requestCounts[path] ?? 0) + 1;
  const fault = state.faults.find(({ pathPrefix }) => path.startsWith(pathPrefix));

  switch (fault?.kind) {
    case undefined:
      return respond();
    case 'delay':
      await new Promise((resolve) => setTimeout(resolve, fault.delayMs));
      return respond();
    case 'rate_limit': {
      const response = createFaultResponse(429, 'rate_limited', path);
      const retryAfter = String(fault.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS);
      return { ...response, headers: { ...response.headers, 'retry-after': retryAfter } };
    }
    case 'server_error':
      return createFaultResponse(500, 'server_error', path);
    case 'truncated_body':
      return truncateBody(respond());
    case 'dropped_connection':
      return null;
  }
}

function createFaultResponse(status: number, code: string, path: string): StubResponse {
  const message = `Injected fault: status ${status} for ${path}`;
  const isOpenMeteo = path.startsWith('/open-meteo/');
  return createJsonResponse(
    isOpenMeteo ? { error: true, reason: message } : { code, message },
    status,
  );
}

/** Keeps the first half of a text body and nothing of a binary one. */
function truncateBody(response: StubResponse): StubResponse {
  const { body } = response;
  return { ...response, body: typeof body === 'string' ? body.slice(0, body.length / 2) : '' };
}
