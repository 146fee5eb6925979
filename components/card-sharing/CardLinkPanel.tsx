import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardLink, LinkRole } from '../../domain/schemas/cards';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { changeLinkRole, removeCardLink } from '../../stores/cardSharingStore';
import { pushToast } from '../../stores/toastStore';
import { formatDate } from '../../utils/dates';
import { space, type Tone } from '../../utils/theme';
import { ActionDialog } from '../shell/ActionDialog';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

const TONE_BY_ROLE: Record<LinkRole, Tone> = {
  holder: 'primary',
  approved: 'success',
  requested: 'accent',
  linked: 'neutral',
};

export function CardLinkPanel({ cardId, link }: { cardId: string; link: CardLink }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [openDialog, setOpenDialog] = useState<'handOver' | 'remove' | null>(null);
  const { email, role } = link;
  const changeAccess = useAction(
    async (newRole: 'approved' | 'linked') => {
      await changeLinkRole(cardId, link.id, newRole);
      pushToast(t(`cardDetail.sharing.roleChanged.${newRole}`, { email }));
    },
    { toastOnError: true },
  );
  const buttonProps = {
    size: 'small',
    busy: changeAccess.isBusy,
    disabled: isOffline,
    style: styles.button,
  } as const;

  return (
    <Panel role="group" aria-label={email} style={styles.panel}>
      <View>
        <Text variant="labelSmall">{email}</Text>
        <Text variant="caption" color="secondary">
          {t('cardDetail.sharing.linkedOn', { date: formatDate(link.linkedAt) })}
        </Text>
      </View>
      <StatusPill label={t(`cardDetail.sharing.role.${role}`)} tone={TONE_BY_ROLE[role]} />
      <View style={styles.actions}>
        {role === 'requested' && (
          <Button
            {...buttonProps}
            variant="quiet"
            label={t('cardDetail.sharing.decline')}
            onPress={() => changeAccess.run('linked')}
          />
        )}
        <Button
          {...buttonProps}
          variant={role === 'requested' ? 'primary' : 'tint'}
          label={t(
            role === 'approved' ? 'cardDetail.sharing.revoke' : 'cardDetail.sharing.approve',
          )}
          onPress={() => changeAccess.run(role === 'approved' ? 'linked' : 'approved')}
        />
      </View>
      <View style={styles.actions}>
        <TextLink
          label={t('cardDetail.sharing.handOver.action')}
          disabled={isOffline}
          onPress={() => setOpenDialog('handOver')}
        />
        <TextLink
          color="danger"
          label={t('cardDetail.sharing.remove.action')}
          disabled={isOffline}
          onPress={() => setOpenDialog('remove')}
        />
      </View>
      {openDialog && (
        <ActionDialog
          destructive={openDialog === 'remove'}
          icon={openDialog === 'remove' ? 'person-remove-outline' : 'swap-horizontal'}
          title={t(`cardDetail.sharing.${openDialog}.title`)}
          message={t(`cardDetail.sharing.${openDialog}.message`, { email })}
          confirmLabel={t(`cardDetail.sharing.${openDialog}.confirm`)}
          successMessage={t(`cardDetail.sharing.${openDialog}.done`, { email })}
          perform={() =>
            openDialog === 'remove'
              ? removeCardLink(cardId, link.id)
              : changeLinkRole(cardId, link.id, 'holder')
          }
          onClose={() => setOpenDialog(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingBottom: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  button: { flexGrow: 1, maxWidth: '100%', marginTop: space.xs },
});
