import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { colors } from '../../utils/theme';
import { logoGeometry } from './logoGeometry';

interface LogoProps {
  size?: number;
  /** Draws a blue mark on a white tile, for use on the blue bar. */
  inverse?: boolean;
}

/** Decorative: always show the app's name next to it. */
export function Logo({ size = 80, inverse = false }: LogoProps): ReactElement {
  const { size: side, cornerRadius, route, coin } = logoGeometry;
  const tileColor = inverse ? colors.surface : colors.primary;
  const markColor = inverse ? colors.primary : colors.surface;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={cornerRadius} fill={tileColor} />
        <Path {...route} fill="none" stroke={markColor} strokeLinecap="round" />
        <Circle {...coin} fill={colors.brandOrange} />
      </Svg>
    </View>
  );
}
