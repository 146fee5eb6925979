import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type TextColor } from '../../utils/theme';
import { Text } from './Text';

interface FactRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
  /** What a screen reader says in place of `value`. */
  spokenValue?: string;
}

/** A label and its value, for a padded Panel. The value wraps to its own line when it is too long. */
export function FactRow({
  label,
  value,
  valueColor,
  spokenValue = value,
}: FactRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}, ${spokenValue}`} style={styles.row}>
      <Text variant="bodySmall" color="secondary" style={styles.text}>
        {label}
      </Text>
      <Text variant="labelSmall" color={valueColor} style={[styles.text, styles.value]}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  text: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
