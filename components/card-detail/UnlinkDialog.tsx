import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unlinkCard } from '../../stores/cardDetailStore';
import { getCardName } from '../../utils/cardText';
import { ActionDialog } from '../shell/ActionDialog';
import { Banner } from '../ui/Banner';
import type { CardDialogProps } from './cardDialogProps';

export function UnlinkDialog({ card, onClose }: CardDialogProps): ReactElement {
  const { t } = useTranslation();
  const hasRule = card.autoRecharge.status !== 'off' || card.passRenewal.status !== 'off';

  async function unlinkAndLeave(): Promise<void> {
    await unlinkCard(card.id);
    router.dismissTo('/');
  }

  return (
    <ActionDialog
      destructive
      icon="unlink-outline"
      title={t('cardDetail.unlink.title')}
      message={t('cardDetail.unlink.message', { name: getCardName(card) })}
      confirmLabel={t('cardDetail.unlink.confirm')}
      successMessage={t('cardDetail.unlink.done')}
      perform={unlinkAndLeave}
      onClose={onClose}
    >
      {hasRule && <Banner kind="warning" message={t('cardDetail.unlink.rulesEnd')} />}
      {card.pendingTopUps.length > 0 && <Banner message={t('cardDetail.unlink.pendingFinish')} />}
    </ActionDialog>
  );
}
