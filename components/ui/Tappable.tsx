import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { opacities, sizes } from '../../utils/theme';
import { getSpaceKeyProps } from './spaceKeyProps';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum touch target, and pressed and disabled states. */
export function Tappable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}: TappableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      {...getSpaceKeyProps(role, disabled ? undefined : onPress)}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
