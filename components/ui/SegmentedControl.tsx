import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../../utils/theme';
import type { ChoiceProps } from './choice';
import { ChoiceItem } from './ChoiceItem';
import { useIsLargeText } from './useIsLargeText';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, !isLargeText && styles.row]}>
      {options.map((option) => (
        <ChoiceItem
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          option={option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, !isLargeText && styles.equalWidth]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: space.xs,
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  segment: { paddingHorizontal: space.xs },
  equalWidth: { flex: 1 },
});
