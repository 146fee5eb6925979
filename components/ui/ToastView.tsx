import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, space, textColors, tones } from '../../utils/theme';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { MESSAGE_APPEARANCES, type MessageKind } from './messageKinds';
import { Text } from './Text';
import { useAlertAnnouncement } from './useAlertAnnouncement';

interface ToastViewProps {
  kind: MessageKind;
  message: string;
}

/** Draws and announces a toast. The host positions and removes it. */
export function ToastView({ kind, message }: ToastViewProps): ReactElement {
  const { icon, tone } = MESSAGE_APPEARANCES[kind];
  useAlertAnnouncement(message);
  return (
    <Entrance style={[styles.toast, { backgroundColor: tones[tone].solid }]}>
      <Icon name={icon} color={textColors.inverse} />
      <Text role="alert" variant="labelSmall" color="inverse" style={styles.message}>
        {message}
      </Text>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.sm,
    boxShadow: shadows.toast,
  },
  message: { flex: 1 },
});
