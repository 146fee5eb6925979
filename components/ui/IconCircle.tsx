import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, textColors, tones, type Tone } from '../../utils/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  variant?: 'tint' | 'solid';
  /** Diameter in points. */
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  variant = 'tint',
  size = 40,
}: IconCircleProps): ReactElement {
  const iconColor = variant === 'solid' ? textColors.inverse : tones[tone].text;
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone][variant] }]}
    >
      <Icon name={icon} size={Math.max(16, size / 2)} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
