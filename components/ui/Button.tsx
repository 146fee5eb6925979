import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, space, textColors, tones } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: colors.primary, border: 'transparent', content: textColors.inverse },
  danger: { background: tones.danger.solid, border: 'transparent', content: textColors.inverse },
  outline: { background: colors.surface, border: colors.primary, content: textColors.primary },
  tint: { background: tones.primary.tint, border: 'transparent', content: textColors.primary },
  quiet: { background: colors.inset, border: colors.hairline, content: textColors.label },
};

const METRICS = {
  small: { minHeight: sizes.touchTarget, iconSize: 18, textVariant: 'labelSmall' },
  medium: { minHeight: 48, iconSize: 20, textVariant: 'label' },
  large: { minHeight: 56, iconSize: 24, textVariant: 'subheading' },
} as const;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof METRICS;
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps the keyboard focus. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  busy = false,
  onPress,
  style,
  ...tappableProps
}: ButtonProps): ReactElement {
  const { background, border, content } = VARIANTS[variant];
  const { minHeight, iconSize, textVariant } = METRICS[size];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...tappableProps}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        { minHeight, backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={content} />}
      {!busy && icon && <Icon name={icon} size={iconSize} color={content} />}
      <Text
        variant={textVariant}
        weight="semibold"
        align="center"
        style={[styles.label, { color: content }]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
