import type { ReactElement, ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, space } from '../../utils/theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  /** Called by the close button, a press on the scrim, Android's back button and the escape key. */
  onClose: () => void;
  /** Use it in place of `autoFocus`, which runs before the modal has a window for the keyboard. */
  initialFocusRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

/** A centred modal whose body scrolls. Its children are mounted only while it is visible. */
export function Dialog({
  visible,
  title,
  onClose,
  initialFocusRef,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  function handleScrimPress(): void {
    // iOS's number pads have no return key, so riders close them by pressing outside the field.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => initialFocusRef?.current?.focus()}
      onRequestClose={onClose}
    >
      {/* A Pressable scrim would take the dialog's initial keyboard focus. */}
      <View
        testID="dialog-scrim"
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleScrimPress}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Entrance
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg },
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        </Entrance>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.dialog,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: space.md,
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  title: { flex: 1, paddingTop: space.sm },
  body: { gap: space.md, padding: space.xl, paddingTop: space.md },
});
