import { useEffect, useRef, useState } from 'react';

import type { Coordinate } from '@/domain/geo';
import { formatTileUrl } from '@/domain/radarFrames';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/services/ServicesContext';

/** The server derives the tiles of the initial view from this zoom. */
const PROBE_ZOOM = 8;
const MAX_CONCURRENT_PROBES = 4;
const RESULT_MAX_AGE_MS = MINUTE_MS;

interface ProbeResult {
  /** Null when the tile loaded. */
  error: Error | null;
  time: number;
}

/** Keyed by URL template. */
export type ProbeResults = ReadonlyMap<string, ProbeResult>;

interface TileProbes {
  results: ProbeResults;
  /**
   * Probes the first few of `urlTemplates` whose result is missing or expired. Call it after every
   * render: each result causes one, and the remaining templates are then probed.
   */
  probeTemplates: (urlTemplates: string[]) => void;
  clearResults: () => void;
}

/** A map's tile layer reports no failure, so a layer's tile at `position` is requested separately. */
export function useTileProbes(position: Coordinate): TileProbes {
  const { api } = useServices();
  const [results, setResults] = useState<ProbeResults>(new Map());
  const pendingProbes = useRef(new Map<string, AbortController>());

  useEffect(() => {
    const probes = pendingProbes.current;
    return () => {
      for (const controller of probes.values()) controller.abort();
      probes.clear();
    };
  }, []);

  async function probeTemplate(urlTemplate: string): Promise<void> {
    const controller = new AbortController();
    pendingProbes.current.set(urlTemplate, controller);
    const error = await api
      .probeImage('radar', formatTileUrl(urlTemplate, position, PROBE_ZOOM), controller.signal)
      .then(
        () => null,
        (failure: Error) => failure,
      );
    if (controller.signal.aborted) return;
    pendingProbes.current.delete(urlTemplate);
    const result = { error, time: Date.now() };
    setResults((current) => new Map(current).set(urlTemplate, result));
  }

  function probeTemplates(urlTemplates: string[]): void {
    for (const urlTemplate of urlTemplates) {
      if (pendingProbes.current.size >= MAX_CONCURRENT_PROBES) return;
      const result = results.get(urlTemplate);
      const isFresh = result && Date.now() - result.time < RESULT_MAX_AGE_MS;
      if (!isFresh && !pendingProbes.current.has(urlTemplate)) void probeTemplate(urlTemplate);
    }
  }

  return { results, probeTemplates, clearResults: () => setResults(new Map()) };
}
