import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { motion } from '../../utils/theme';
import { createCssAnimation } from './cssAnimation';

const PULSE_ANIMATION = createCssAnimation({
  animationKeyframes: [{ to: { opacity: motion.pulseOpacity } }],
  animationDuration: `${motion.pulseMs}ms`,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
});

export function Pulse({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[style, PULSE_ANIMATION]} />;
}
