import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gradients } from '../../utils/theme';

/** The blue-to-peach page background. It fills its parent. */
export function Wash(): ReactElement {
  return <LinearGradient {...gradients.wash} style={StyleSheet.absoluteFill} />;
}
