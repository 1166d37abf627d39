import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MapTag } from '../MapTag';

export function ShotEndpoint({ isTarget }: { isTarget: boolean }): ReactElement {
  return (
    <View className="h-7 w-7 items-center justify-center rounded-full bg-white/30">
      <View
        className={`h-3.5 w-3.5 rounded-full border-2 ${isTarget ? 'border-foreground bg-red-500' : 'border-canvas bg-foreground'}`}
      />
    </View>
  );
}

/** Its padding keeps it clear of the endpoint, whether it is anchored above or below. */
export function ShotLengthTag({ text }: { text: string }): ReactElement {
  return (
    <View className="py-4">
      <MapTag text={text} />
    </View>
  );
}
