import type { ReactElement } from 'react';

import { ApiError } from '@/api/ApiError';
import type { Target } from '@/domain/target';
import { useIsOnline } from '@/hooks/useDeviceEvents';
import { useRadarFrames } from '@/hooks/useRadar';

import { RadarMap } from './RadarMap';
import { RadarUnavailable } from './RadarUnavailable';

const OFFLINE_ERROR = new ApiError('network', 'The device is offline');

export function RadarTab({ target }: { target: Target }): ReactElement {
  const { data: frames = [], error: listError, refetch } = useRadarFrames();
  const error = useIsOnline() ? listError : OFFLINE_ERROR;

  // An earlier list is of no use then: the same server delivers the tiles, which would be blank.
  if (error) return <RadarUnavailable error={error} onRetry={() => void refetch()} />;
  return <RadarMap target={target} frames={frames} />;
}
