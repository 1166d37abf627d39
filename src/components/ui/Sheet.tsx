import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen, whose content scrolls. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-black/70">
        <Pressable
          aria-hidden
          className="grow"
          style={{ minHeight: insets.top + 24 }}
          onPress={onClose}
        />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          className="shrink rounded-t-card border border-b-0 border-outline bg-panel"
        >
          <View className="flex-row items-center gap-3 pb-2 pl-5 pr-4 pt-4">
            <AppText role="heading" variant="heading" className="flex-1">
              {title}
            </AppText>
            <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView>
            <View className="gap-3 px-5 pt-1" style={{ paddingBottom: insets.bottom + 20 }}>
              {children}
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
