import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PendingTopUp } from '../../domain/schemas/cards';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatSignedMoney } from '../../utils/money';
import { colors, radii, space, textColors } from '../../utils/theme';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { StatusPill } from '../ui/StatusPill';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** A paid top-up that is not on the card yet. Only its payer can open it. */
export function PendingTopUpPanel({ topUp }: { topUp: PendingTopUp }): ReactElement {
  const { t } = useTranslation();
  const { id } = topUp;
  const value =
    topUp.kind === 'wallet'
      ? formatSignedMoney(topUp.amountCents)
      : (topUp.passName ?? t('cards.pass'));
  const origin = id
    ? `${t(`topUps.channel.${topUp.channel}`)} · ${formatRelativeDateTime(topUp.createdAt)}`
    : t('cardDetail.pending.otherPayer');
  const note = getPendingNote(t, topUp);

  const panel = (
    <Panel accessible={!id} style={styles.panel}>
      <View style={styles.top}>
        <View style={styles.value}>
          <Text variant="caption" color="secondary">
            {origin}
          </Text>
          <Text variant="subheading">{value}</Text>
        </View>
        <StatusPill live tone="accent" label={t('cardDetail.pending.status')} style={styles.pill} />
      </View>
      <View style={styles.strip}>
        <Icon name={topUp.channel === 'nfc' ? 'phone-portrait-outline' : 'bus-outline'} size={18} />
        <Text variant="bodySmall" color="label" style={styles.note}>
          {note}
        </Text>
        {id && <Icon name="chevron-forward" size={16} color={textColors.muted} />}
      </View>
    </Panel>
  );
  if (!id) return panel;
  return (
    <Tappable
      aria-label={[t('cards.pending', { value }), note, origin].join(', ')}
      onPress={() => router.navigate(`/top-ups/${id}`)}
    >
      {panel}
    </Tappable>
  );
}

function getPendingNote(t: TFunction, { isInDoubt, channel }: PendingTopUp): string {
  if (isInDoubt) return t('cardDetail.pending.inDoubtNote');
  return t(channel === 'nfc' ? 'cards.pendingNfcNote' : 'cards.pendingNote');
}

const styles = StyleSheet.create({
  panel: { padding: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  value: {
    flexShrink: 1,
    paddingLeft: space.md,
    borderLeftWidth: 4,
    borderLeftColor: colors.brandOrange,
  },
  pill: { alignSelf: 'center' },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
  },
  note: { flex: 1 },
});
