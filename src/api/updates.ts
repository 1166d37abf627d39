import * as v from 'valibot';

import { SECOND_MS } from '@/domain/time';
import type { OpenUpdatesSocket } from '@/services/updatesSocket';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 60 * SECOND_MS;

const messageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ topic: v.picklist(['observations', 'radar', 'catalogue']) }),
);

type UpdateTopic = v.InferOutput<typeof messageSchema>['topic'];

/** Reports each announced topic, reconnecting with backoff, until the returned function is called. */
export function subscribeToUpdates(
  openSocket: OpenUpdatesSocket,
  onUpdate: (topic: UpdateTopic) => void,
): () => void {
  let backoffMs = INITIAL_BACKOFF_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket = connectSocket();

  function connectSocket(): () => void {
    return openSocket({ onMessage: handleMessage, onClose: scheduleReconnect });
  }

  function handleMessage(data: unknown): void {
    // Only a message resets the backoff: a failing server may accept and close at once.
    backoffMs = INITIAL_BACKOFF_MS;
    const result = v.safeParse(messageSchema, data);
    if (result.success) onUpdate(result.output.topic);
  }

  function scheduleReconnect(): void {
    // Jitter spreads the reconnections of all clients after a server restart.
    const delayMs = backoffMs * (0.5 + Math.random() / 2);
    backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    reconnectTimer = setTimeout(() => {
      closeSocket = connectSocket();
    }, delayMs);
  }

  return () => {
    clearTimeout(reconnectTimer);
    closeSocket();
  };
}
