import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, textColors } from '../../utils/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAlertAnnouncement } from './useAlertAnnouncement';

interface FieldErrorProps {
  message: string;
  id?: string;
}

export function FieldError({ message, id }: FieldErrorProps): ReactElement {
  useAlertAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color={textColors.danger} />
      <Text id={id} role="alert" variant="bodySmall" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  message: { flex: 1 },
});
