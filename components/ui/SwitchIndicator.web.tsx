import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../utils/theme';

/** Drawn with views, because react-native-web's Switch would nest a focusable input in the row. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  return (
    <View style={[styles.track, value && styles.checked]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.full, backgroundColor: colors.outline },
  checked: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.surface },
});
