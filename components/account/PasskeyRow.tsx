import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Passkey } from '../../domain/schemas/auth';
import { useIsOffline } from '../../hooks/useIsOffline';
import { removePasskey } from '../../stores/passkeysStore';
import { formatRelativeDateTime } from '../../utils/dates';
import { ActionDialog } from '../shell/ActionDialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isRemoving, setIsRemoving] = useState(false);
  const { lastUsedAt } = passkey;
  const addedText = t('account.passkeys.addedAt', {
    time: formatRelativeDateTime(passkey.createdAt),
  });
  const usageText = lastUsedAt
    ? t('account.passkeys.lastUsedAt', { time: formatRelativeDateTime(lastUsedAt) })
    : t('account.passkeys.neverUsed');

  return (
    <>
      <ListRow
        icon="key-outline"
        title={t(passkey.isSynced ? 'account.passkeys.synced' : 'account.passkeys.deviceBound')}
        subtitle={`${addedText}\n${usageText}`}
        trailing={
          <IconButton
            icon="trash-outline"
            color="danger"
            label={`${t('account.passkeys.remove.action')}, ${addedText}`}
            disabled={isOffline}
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {isRemoving && (
        <ActionDialog
          destructive
          icon="trash-outline"
          title={t('account.passkeys.remove.title')}
          message={t('account.passkeys.remove.message')}
          confirmLabel={t('account.passkeys.remove.action')}
          successMessage={t('account.passkeys.remove.done')}
          perform={() => removePasskey(passkey.id)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
