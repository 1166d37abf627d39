/** Formats `time` as YYYYMMDDHHMMSS in UTC. */
export function formatTimestamp(time: number): string {
  return new Date(time).toISOString().replace(/\D/g, '').slice(0, 14);
}

/** Parses YYYYMMDDHHMMSS as UTC. */
export function parseTimestamp(timestamp: string): number {
  return Date.parse(timestamp.replace(/^(....)(..)(..)(..)(..)(..)$/, '$1-$2-$3T$4:$5:$6Z'));
}
