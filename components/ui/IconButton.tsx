import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, textColors, type TextColor } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: TextColor;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'label',
  busy = false,
  onPress,
  style,
  ...tappableProps
}: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...tappableProps}
      onPress={busy ? undefined : onPress}
      style={[styles.button, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={textColors[color]} />
      ) : (
        <Icon name={icon} size={24} color={textColors[color]} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
