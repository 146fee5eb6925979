import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { TopUp } from '../../domain/schemas/topUps';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { shareReceipt, viewReceipt } from '../../stores/documentsStore';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

export function ReceiptFileActions({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const view = useAction(() => viewReceipt(topUp), { toastOnError: true });
  const share = useAction(() => shareReceipt(topUp), { toastOnError: true });
  return (
    <ButtonRow>
      <Button
        label={t('receipts.view')}
        icon="document-text-outline"
        variant="outline"
        busy={view.isBusy}
        disabled={isOffline}
        onPress={view.run}
      />
      <Button
        label={t(Platform.OS === 'web' ? 'receipts.download' : 'receipts.share')}
        icon="share-outline"
        busy={share.isBusy}
        disabled={isOffline}
        onPress={share.run}
      />
    </ButtonRow>
  );
}
