import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, space, tones, type Tone } from '../../utils/theme';
import { Icon, type IconName } from './Icon';
import { LiveDot } from './LiveDot';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Shows a pulsing dot before the label. */
  live?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({
  label,
  tone,
  icon,
  live = false,
  style,
}: StatusPillProps): ReactElement {
  const { tint, text } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]}>
      {live && <LiveDot tone={tone} />}
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" weight="bold" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.xl,
  },
  label: { flexShrink: 1 },
});
