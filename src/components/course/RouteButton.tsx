import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Course } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRouteAction } from '@/hooks/useRouteAction';

/** In a narrower window the course's name needs the label's space. */
const MIN_LABELLED_WINDOW_WIDTH = 360;

export function RouteButton({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const { isPending, openRoute } = useRouteAction(course);
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_LABELLED_WINDOW_WIDTH;
  const buttonProps = {
    icon: isPending ? 'crosshairs-gps' : 'near-me',
    label: t('route.label'),
    disabled: isPending,
    onPress: () => void openRoute(),
  } as const;

  if (isNarrow || isLargeText) return <RoundButton {...buttonProps} />;
  return <Button {...buttonProps} variant="secondary" size="small" />;
}
