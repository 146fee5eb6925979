import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import iconGlyphs from '../../assets/fonts/iconGlyphs.json';
import { fontNames, textColors } from '../../utils/theme';

/** To add an Ionicons icon, write its name as a string literal and run `npm run fonts`. */
export type IconName = keyof typeof iconGlyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 20, color = textColors.secondary }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { color, fontSize: size, minWidth: size }]}
    >
      {iconGlyphs[name]}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, fontFamily: fontNames.icons, userSelect: 'none' },
});
