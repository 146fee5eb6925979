import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui/ConfirmDialog';

/** Asks before the screen is left, so that nobody takes a flipped but unsaved switch as saved. */
export function UnsavedChangesGuard({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      destructive
      visible={blockedAction !== null}
      icon="alert"
      title={t('autoRecharge.unsaved.title')}
      message={t('autoRecharge.unsaved.message')}
      confirmLabel={t('autoRecharge.unsaved.discard')}
      cancelLabel={t('autoRecharge.unsaved.keep')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
