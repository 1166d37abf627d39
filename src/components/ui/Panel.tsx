import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Panel({ className = '', ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      className={`overflow-hidden rounded-panel border border-outline bg-panel ${className}`}
    />
  );
}
