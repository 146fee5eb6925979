import type { ReactElement } from 'react';

import { colors } from '../../utils/theme';
import { Icon } from './Icon';
import { RowLayout, type RowContent } from './RowLayout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface RadioRowProps extends RowContent {
  /** Text before the radio mark, such as a price. */
  value?: string;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Place the rows in a container with `role="radiogroup"` and an `aria-label`. */
export function RadioRow({
  value,
  selected,
  disabled,
  onPress,
  ...content
}: RadioRowProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-label={[content.title, content.subtitle, value].filter(Boolean).join(', ')}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
    >
      <RowLayout
        {...content}
        detail={value ? <Text variant="labelSmall">{value}</Text> : null}
        accessory={
          <Icon
            name={selected ? 'radio-button-on' : 'radio-button-off'}
            size={24}
            color={selected ? colors.primary : colors.outline}
          />
        }
      />
    </Tappable>
  );
}
