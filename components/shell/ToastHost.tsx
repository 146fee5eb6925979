import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '../../stores/toastStore';
import { space } from '../../utils/theme';
import { ToastView } from '../ui/ToastView';

const MIN_DURATION_MS = 4_000;
const READING_TIME_PER_CHARACTER_MS = 80;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 92;

export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const readingTimeMs = toast.message.length * READING_TIME_PER_CHARACTER_MS;
    const timer = setTimeout(dismissToast, Math.max(MIN_DURATION_MS, readingTimeMs));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {toast && (
        <View style={{ marginBottom: insets.bottom + BOTTOM_OFFSET }}>
          <ToastView key={toast.id} kind={toast.kind} message={toast.message} />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', paddingHorizontal: space.md, pointerEvents: 'none' },
});
