import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../utils/theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  icon: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While true, the dialog cannot be dismissed, so that a failure is always seen. */
  busy?: boolean;
  confirmDisabled?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  /** Extra content between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy = false,
  confirmDisabled,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function handleClose(): void {
    if (!busy) onCancel();
  }

  return (
    <Dialog visible={visible} title={title} onClose={handleClose}>
      <View style={styles.icon}>
        <IconCircle icon={icon} tone={destructive ? 'danger' : 'primary'} size={56} />
      </View>
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
      {error ? <Banner kind="error" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="quiet"
        disabled={busy}
        onPress={onCancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center' },
  message: { marginBottom: space.xs },
});
