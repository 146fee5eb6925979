import type { ReactElement } from 'react';

import { RowLayout, type RowContent } from './RowLayout';
import { SwitchIndicator } from './SwitchIndicator';
import { Tappable } from './Tappable';

interface SwitchRowProps extends RowContent {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  disabled,
  onValueChange,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      <RowLayout {...content} accessory={<SwitchIndicator value={value} />} />
    </Tappable>
  );
}
