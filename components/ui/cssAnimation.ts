import type { CSSProperties } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

interface CssAnimation extends CSSProperties {
  animationKeyframes: Record<string, CSSProperties>[];
}

/**
 * Compiles a CSS animation for the `.web.tsx` components, which keep Reanimated out of the web
 * bundle. Returns no style when the browser asks for reduced motion.
 */
export function createCssAnimation(animation: CssAnimation): ViewStyle | undefined {
  if (window.matchMedia('(prefers-reduced-motion: reduce)').matches) return undefined;
  // React Native's types lack the animation properties that react-native-web adds.
  return StyleSheet.create({ animation: animation as ViewStyle }).animation;
}
