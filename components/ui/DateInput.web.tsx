import type { CSSProperties, ReactElement } from 'react';

import {
  colors,
  fontFamilies,
  radii,
  sizes,
  space,
  textColors,
  textStyles,
} from '../../utils/theme';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      // Without a maximum, Chromium accepts six-digit years.
      max="9999-12-31"
      onChange={(event) => onChange(event.target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: sizes.field,
  maxWidth: '100%',
  paddingInline: space.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.md,
  backgroundColor: colors.surface,
  color: textColors.default,
  fontFamily: fontFamilies.medium,
  fontSize: textStyles.body.fontSize,
};
