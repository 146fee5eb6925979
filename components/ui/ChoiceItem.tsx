import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, space, textColors } from '../../utils/theme';
import type { ChoiceOption } from './choice';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ChoiceItemProps extends Omit<TappableProps, 'children'> {
  option: ChoiceOption<unknown>;
  selected: boolean;
}

/** One segment of a SegmentedControl or one chip of ChoiceChips. */
export function ChoiceItem({
  option,
  selected,
  style,
  ...tappableProps
}: ChoiceItemProps): ReactElement {
  const color = selected ? 'inverse' : 'label';
  return (
    <Tappable
      aria-label={option.label}
      disabled={option.disabled}
      {...tappableProps}
      style={[styles.item, style, selected && styles.selected]}
    >
      {option.icon && <Icon name={option.icon} size={18} color={textColors[color]} />}
      <Text variant="labelSmall" color={color} align="center" style={styles.label}>
        {option.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
});
