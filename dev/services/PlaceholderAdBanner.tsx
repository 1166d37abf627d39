import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import { colors } from '@/theme';

const LABELS = { ja: '広告', en: 'Ad' };

export function PlaceholderAdBanner(): ReactElement {
  return (
    <View testID="ad-banner" style={styles.banner}>
      <AppText variant="caption" color={colors.muted}>
        {LABELS[useLanguage()]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 320,
    height: 50,
    marginVertical: 6,
    backgroundColor: '#32353D',
  },
});
