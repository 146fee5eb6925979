import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../../utils/theme';
import { IconCircle } from '../ui/IconCircle';
import { Pulse } from '../ui/Pulse';

/** The contactless symbol. Its halo pulses while the reader is active. */
export function ContactlessGlyph({ isActive }: { isActive: boolean }): ReactElement {
  if (!isActive) return <IconCircle icon="radio-outline" size={56} tone="warning" />;
  return (
    <View style={styles.frame}>
      <Pulse style={[StyleSheet.absoluteFill, styles.halo]} />
      <IconCircle icon="radio-outline" size={64} variant="solid" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 104, height: 104, alignItems: 'center', justifyContent: 'center' },
  halo: {
    borderRadius: radii.full,
    borderWidth: 10,
    borderColor: tones.primary.tint,
    backgroundColor: `${tones.primary.solid}33`,
  },
});
