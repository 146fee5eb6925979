import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '../../domain/schemas/cards';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNfcAvailability } from '../../hooks/useNfcAvailability';
import { formatMoneyShort } from '../../utils/money';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SectionHeading } from '../ui/SectionHeading';
import { LowBalanceDialog } from './LowBalanceDialog';
import { RenameDialog } from './RenameDialog';
import { RuleRow } from './RuleRow';
import { UnlinkDialog } from './UnlinkDialog';

export function CardSettings({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isNfcOffered = useNfcAvailability().isOffered;
  const [openDialog, setOpenDialog] = useState<'rename' | 'lowBalance' | 'unlink' | null>(null);
  const dialogProps = { card, onClose: () => setOpenDialog(null) };
  const alertCents = card.lowBalanceAlertCents;

  return (
    <>
      <SectionHeading title={t('cardDetail.settings')} />
      <Panel variant="ruled">
        <ListRow
          icon="create-outline"
          title={t('cardDetail.rename.action')}
          disabled={isOffline}
          onPress={() => setOpenDialog('rename')}
        />
        {(card.isPersonalised || card.passRenewal.status !== 'off') && (
          <RuleRow card={card} ruleKind="pass" />
        )}
        <ListRow
          icon="notifications-outline"
          tone="accent"
          title={t('cardDetail.lowBalance.title')}
          value={
            alertCents === null
              ? t('cardDetail.lowBalance.off')
              : t('cardDetail.lowBalance.below', { amount: formatMoneyShort(alertCents) })
          }
          valueColor={alertCents === null ? 'muted' : 'success'}
          disabled={isOffline}
          onPress={() => setOpenDialog('lowBalance')}
        />
        <ListRow
          icon="people-outline"
          tone="violet"
          title={t('cardDetail.sharing.title')}
          disabled={isOffline}
          onPress={() => router.navigate(`/cards/${card.id}/sharing`)}
        />
        {isNfcOffered && card.isPhysical && (
          <ListRow
            icon="phone-portrait-outline"
            title={t('cardDetail.refreshByNfc')}
            disabled={isOffline}
            onPress={() => router.navigate(`/cards/${card.id}/read`)}
          />
        )}
      </Panel>
      <Panel variant="ruled">
        {/* Stays enabled offline, because the screen has the operator's phone number. */}
        <ListRow
          icon="help-buoy-outline"
          tone="warning"
          title={t('cardDetail.lost.title')}
          onPress={() => router.navigate(`/cards/${card.id}/lost`)}
        />
        <ListRow
          destructive
          icon="unlink-outline"
          title={t('cardDetail.unlink.action')}
          disabled={isOffline}
          onPress={() => setOpenDialog('unlink')}
        />
      </Panel>
      {openDialog === 'rename' && <RenameDialog {...dialogProps} />}
      {openDialog === 'lowBalance' && <LowBalanceDialog {...dialogProps} />}
      {openDialog === 'unlink' && <UnlinkDialog {...dialogProps} />}
    </>
  );
}
