import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../../utils/theme';
import { IconCircle } from '../ui/IconCircle';
import { Pulse } from '../ui/Pulse';

/** The contactless symbol. Its halo pulses while the reader is active. */
export function ContactlessGlyph({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <View style={styles.frame}>
      {isActive && <Pulse style={[StyleSheet.absoluteFill, styles.halo]} />}
      <IconCircle
        icon="radio-outline"
        size={64}
        tone={isActive ? 'primary' : 'warning'}
        variant={isActive ? 'solid' : 'tint'}
      />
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
