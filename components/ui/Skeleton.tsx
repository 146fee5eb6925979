import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { colors, radii } from '../../utils/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One decorative placeholder bar. Put a group of them in one `Pulse`. */
export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.xs,
}: SkeletonProps): ReactElement {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.hairline }} />;
}
