import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapTag } from '../MapTag';

const ENDPOINT_SIZE = 28;

export function ShotEndpoint({ isTarget }: { isTarget: boolean }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full bg-white/30"
      style={{ width: ENDPOINT_SIZE, height: ENDPOINT_SIZE }}
    >
      <View
        className={`h-3.5 w-3.5 rounded-full border-2 ${isTarget ? 'border-foreground bg-red-500' : 'border-canvas bg-foreground'}`}
      />
    </View>
  );
}

/** Its padding keeps it clear of the endpoint, whether it is anchored above or below. */
export function ShotLengthTag({ text }: { text: string }): ReactElement {
  return (
    <View style={{ paddingVertical: ENDPOINT_SIZE / 2 + 2 }}>
      <MapTag text={text} />
    </View>
  );
}
