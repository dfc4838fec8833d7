// A panel over the page, for a picker or a question. Render it only while it is open.
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import close from '@iconify-icons/mdi/close';
import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../controls/Button';
import { Heading } from './Heading';

/** Counts open sheets, so that the page beneath can be hidden from screen readers. */
export const SheetCountContext = createContext<(change: number) => void>(() => {});

/** Its children are outside the navigator: hand them callbacks, not navigation hooks. */
export function Sheet({ title, onClose, children }: PropsWithChildren<{ title: string; onClose(): void }>) {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const count = use(SheetCountContext);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('general.closeSheet')}
        style={styles.modal}
        contentContainerStyle={styles.sheet}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
          >
            <View style={styles.head}>
              <Heading>{title}</Heading>
              <View style={styles.close}>
                <Button kind="plain" icon={close} label={t('general.close')} onPress={onClose} />
              </View>
            </View>
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    maxHeight: '90%',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: palette.page,
  },
  // Close stays at the top right when a long title takes a line of its own.
  head: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center' },
  close: { marginLeft: 'auto' },
  dialog: { flexShrink: 1 },
  content: { gap: space.m, paddingHorizontal: space.gutter, paddingTop: space.m },
});
