import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { colors, radii } from '../../utils/theme';
import { Pulse } from './Pulse';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One decorative placeholder bar. */
export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.xs,
}: SkeletonProps): ReactElement {
  return (
    <Pulse style={{ width, height, borderRadius: radius, backgroundColor: colors.hairline }} />
  );
}
