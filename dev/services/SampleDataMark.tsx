import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import { colors } from '@/theme';

const LABELS = { ja: 'サンプルデータ', en: 'Sample data' };

/** Marks every screen while the server reads invented weather from the stand-in. */
export function SampleDataMark(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  if (process.env.EXPO_PUBLIC_USES_SAMPLE_DATA !== 'true') return null;

  return (
    <View style={[styles.mark, { top: insets.top }]}>
      <AppText weight="bold" color={colors.canvas} allowFontScaling={false} style={styles.label}>
        {LABELS[language]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 7,
    borderRadius: 5,
    backgroundColor: colors.warning,
    pointerEvents: 'none',
  },
  label: { fontSize: 8, lineHeight: 11 },
});
