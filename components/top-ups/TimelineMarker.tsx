import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../../utils/theme';
import type { TimelineStep } from '../../utils/topUpTimeline';
import { IconCircle } from '../ui/IconCircle';
import { LiveDot } from '../ui/LiveDot';

const MARKER_SIZE = 24;

export function TimelineMarker({ progress }: Pick<TimelineStep, 'progress'>): ReactElement {
  switch (progress) {
    case 'done':
      return <IconCircle icon="checkmark" tone="success" variant="solid" size={MARKER_SIZE} />;
    case 'stopped':
      return <IconCircle icon="close" tone="neutral" variant="solid" size={MARKER_SIZE} />;
    case 'current':
      return (
        <View style={[styles.ring, styles.current]}>
          <LiveDot tone="primary" />
        </View>
      );
    case 'upcoming':
      return <View style={styles.ring} />;
  }
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.full,
  },
  current: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
});
