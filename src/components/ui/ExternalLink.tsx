import type { ReactElement } from 'react';

import { openWebLink } from '@/services/openWebLink';
import { colors } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A small underlined link, as for a data credit. */
export function ExternalLink({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Touchable
      role="link"
      onPress={() => openWebLink(url)}
      className="min-h-11 shrink justify-center"
    >
      <AppText variant="caption" color={colors.muted} className="underline">
        {label}
      </AppText>
    </Touchable>
  );
}
