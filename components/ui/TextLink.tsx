import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, space, textColors, type TextColor } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface TextLinkProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: TextColor;
}

/** A text-only button. */
export function TextLink({
  label,
  icon,
  color = 'link',
  style,
  ...tappableProps
}: TextLinkProps): ReactElement {
  return (
    <Tappable aria-label={label} {...tappableProps} style={[styles.link, style]}>
      {icon && <Icon name={icon} size={18} color={textColors[color]} />}
      <Text variant="labelSmall" color={color} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
