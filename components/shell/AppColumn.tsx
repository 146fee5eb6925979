import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, shadows, sizes, tones } from '../../utils/theme';

/** Fills a phone, and is a centred phone-width column in a wider window. */
export function AppColumn({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: tones.primary.tint },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    backgroundColor: colors.surface,
    boxShadow: shadows.dialog,
  },
});
