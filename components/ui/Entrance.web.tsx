import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { motion } from '../../utils/theme';
import { createCssAnimation } from './cssAnimation';

const ENTRANCE_ANIMATION = createCssAnimation({
  animationKeyframes: [
    { from: { opacity: 0, transform: `translateY(${motion.entranceOffset}px)` } },
  ],
  animationDuration: `${motion.entranceMs}ms`,
  animationTimingFunction: 'ease-out',
});

export function Entrance({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[style, ENTRANCE_ANIMATION]} />;
}
