import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/ServicesContext';
import { colors } from '@/theme';

import { HeaderTitle } from './HeaderTitle';
import { RoundButton } from './RoundButton';

interface StackScreenProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Drawn behind the header and the content. */
  background?: ReactNode;
  /** `banner` and `inset` end above the home indicator; `none` lets a map fill the screen. */
  footer?: 'banner' | 'inset' | 'none';
  children: ReactNode;
}

/** The frame of a screen that is pushed on the stack. */
export function StackScreen({
  title,
  subtitle,
  actions,
  background,
  footer = 'banner',
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { AdBanner } = useServices();

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top }}>
      {background}
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-1.5">
        <RoundButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View className="flex-1 pl-0.5">
          {title && (
            <HeaderTitle
              title={title}
              subtitle={subtitle}
              subtitleColor={background ? colors.foreground : colors.muted}
            />
          )}
        </View>
        {actions}
      </View>
      <View className="flex-1">{children}</View>
      {footer !== 'none' && (
        <View className="bg-canvas" style={{ paddingBottom: insets.bottom }}>
          {footer === 'banner' && <AdBanner />}
        </View>
      )}
    </View>
  );
}
