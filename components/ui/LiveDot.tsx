import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, space, tones, type Tone } from '../../utils/theme';
import { Pulse } from './Pulse';

/** A pulsing dot that marks something in progress. */
export function LiveDot({ tone = 'success' }: { tone?: Tone }): ReactElement {
  return <Pulse style={[styles.dot, { backgroundColor: tones[tone].solid }]} />;
}

const styles = StyleSheet.create({
  dot: { width: space.sm, height: space.sm, borderRadius: radii.full },
});
