import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown, ReduceMotion } from 'react-native-reanimated';

import { motion } from '../../utils/theme';

const ENTRANCE_ANIMATION = FadeInDown.duration(motion.entranceMs)
  .withInitialValues({ transform: [{ translateY: motion.entranceOffset }] })
  .reduceMotion(ReduceMotion.System);

/** A view that fades and slides in when it mounts, unless the system asks for reduced motion. */
export function Entrance(props: ViewProps): ReactElement {
  return <Animated.View entering={ENTRANCE_ANIMATION} {...props} />;
}
