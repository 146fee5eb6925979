import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PendingTopUp } from '../../domain/schemas/cards';
import { formatSignedMoney } from '../../utils/money';
import { sumWalletCents } from '../../utils/pendingTopUps';
import { space } from '../../utils/theme';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

/** What is paid for and not yet in the balance, grouped by how it reaches the card. */
export function PendingSummary({ pendingTopUps }: { pendingTopUps: PendingTopUp[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <PendingGroup
        topUps={pendingTopUps.filter(({ channel }) => channel !== 'nfc')}
        note={t('cards.pendingNote')}
      />
      <PendingGroup
        topUps={pendingTopUps.filter(({ channel }) => channel === 'nfc')}
        note={t('cards.pendingNfcNote')}
      />
    </>
  );
}

function PendingGroup({
  topUps,
  note,
}: {
  topUps: PendingTopUp[];
  note: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (topUps.length === 0) return null;

  const walletCents = sumWalletCents(topUps);
  const passNames = topUps
    .filter(({ kind }) => kind === 'pass')
    .map(({ passName }) => passName ?? t('cards.pass'));
  const values = walletCents > 0 ? [formatSignedMoney(walletCents), ...passNames] : passNames;

  return (
    <View accessible style={styles.row}>
      <IconCircle icon="time-outline" tone="accent" size={32} />
      <View style={styles.texts}>
        <Text variant="labelSmall">{t('cards.pending', { value: values.join(' + ') })}</Text>
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  texts: { flex: 1 },
});
