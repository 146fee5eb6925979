import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, space } from '../../utils/theme';
import type { ChoiceProps } from './choice';
import { ChoiceItem } from './ChoiceItem';
import { useIsLargeText } from './useIsLargeText';

interface ChoiceChipsProps<Value> extends ChoiceProps<Value> {
  /** Keeps the chips on one horizontally scrolling line, inset by the page gutter. */
  scrollable?: boolean;
  /** Wrapping chips form rows of at most this many equal columns. */
  maxColumnCount?: number;
}

export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  scrollable = false,
  maxColumnCount = 4,
}: ChoiceChipsProps<Value>): ReactElement {
  const columnCount = useIsLargeText() ? Math.min(maxColumnCount, 2) : maxColumnCount;
  // With the gaps, one more chip of this width does not fit in a row.
  const minWidth = `${100 / (columnCount + 1)}%` as const;
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scrollable ? styles.singleLine : styles.wrapping]}
    >
      {options.map((option) => (
        <ChoiceItem
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          option={option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, !scrollable && [styles.wrappingChip, { minWidth }]]}
        />
      ))}
    </View>
  );
  if (!scrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  group: { flexDirection: 'row', gap: space.sm },
  singleLine: { paddingHorizontal: space.lg },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    minWidth: 56,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  wrappingChip: { flexGrow: 1, maxWidth: '100%', backgroundColor: colors.page },
});
