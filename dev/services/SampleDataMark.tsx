import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLanguage } from '@/hooks/useLanguage';
import { colors } from '@/theme';

const LABELS = { ja: 'サンプルデータ', en: 'Sample data' };
const LENGTH = 78;
const THICKNESS = 13;

/** Marks every screen, in its left margin, while the weather comes from the stand-in. */
export function SampleDataMark(): ReactElement | null {
  const language = useLanguage();
  if (process.env.EXPO_PUBLIC_USES_SAMPLE_DATA !== 'true') return null;

  return (
    <View style={styles.mark}>
      <AppText weight="bold" color={colors.canvas} allowFontScaling={false} style={styles.label}>
        {LABELS[language]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: '45%',
    left: (THICKNESS - LENGTH) / 2,
    width: LENGTH,
    transform: [{ rotate: '90deg' }],
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.warning,
    pointerEvents: 'none',
  },
  label: { fontSize: 9, lineHeight: THICKNESS, textAlign: 'center' },
});
