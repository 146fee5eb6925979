import type { ReactElement, ReactNode } from 'react';

import { textColors, type TextColor } from '../../utils/theme';
import { Icon } from './Icon';
import { RowLayout, type RowContent } from './RowLayout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ListRowProps extends RowContent {
  value?: string;
  valueColor?: TextColor;
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  value,
  valueColor,
  trailing,
  disabled,
  onPress,
  ...content
}: ListRowProps): ReactElement {
  const chevron = onPress && <Icon name="chevron-forward" size={16} color={textColors.muted} />;
  const row = (
    <RowLayout
      {...content}
      detail={
        value ? (
          <Text variant="labelSmall" color={valueColor}>
            {value}
          </Text>
        ) : null
      }
      accessory={trailing ?? chevron}
    />
  );
  if (!onPress) return row;
  return (
    <Tappable
      aria-label={[content.title, content.subtitle, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
    >
      {row}
    </Tappable>
  );
}
