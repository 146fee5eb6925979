import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { colors, gradients, radii, space } from '../../utils/theme';

interface HeroPanelProps extends ViewProps {
  /** Draws the card in grey. */
  inactive?: boolean;
}

/** The gradient card. Keep text out of its lower-right corner, where white lacks contrast. */
export function HeroPanel({ inactive = false, style, ...viewProps }: HeroPanelProps): ReactElement {
  return (
    <LinearGradient
      {...viewProps}
      {...(inactive ? gradients.inactiveHero : gradients.hero)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.panel, style]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: space.xl,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.primaryDark,
  },
});
