import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '../../utils/theme';

/** The system switch, for display only: the enclosing row takes the presses and the role. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.inert}>
      <Switch
        value={value}
        thumbColor={colors.surface}
        trackColor={{ false: colors.outline, true: colors.primary }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
