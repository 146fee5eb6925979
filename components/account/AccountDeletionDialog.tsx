import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useResource } from '../../hooks/useResource';
import { deleteAccount } from '../../stores/accountStore';
import { cardsResource } from '../../stores/cardsStore';
import { formatMoney } from '../../utils/money';
import { radii, space, tones } from '../../utils/theme';
import { ActionDialog } from '../shell/ActionDialog';
import { Banner } from '../ui/Banner';
import { Checkbox } from '../ui/Checkbox';
import { Text } from '../ui/Text';

const CONSEQUENCES = ['charges', 'erased', 'receipts'] as const;

export function AccountDeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const pendingCents = (useResource(cardsResource).data ?? [])
    .flatMap(({ pendingTopUps }) => pendingTopUps)
    .filter(({ id }) => id !== null)
    .reduce((sum, { amountCents }) => sum + amountCents, 0);

  return (
    <ActionDialog
      destructive
      icon="trash-outline"
      title={t('account.deletion.title')}
      message={t('account.deletion.money')}
      confirmLabel={t('account.deletion.confirm')}
      confirmDisabled={!isAcknowledged}
      successMessage={t('account.deletion.done')}
      perform={deleteAccount}
      onClose={onClose}
    >
      {pendingCents > 0 && (
        <Banner
          icon="time-outline"
          message={t('account.deletion.pending', { amount: formatMoney(pendingCents) })}
        />
      )}
      <View role="list" style={styles.consequences}>
        {CONSEQUENCES.map((key) => (
          <View key={key} role="listitem" style={styles.consequence}>
            <Text aria-hidden variant="labelSmall" color="danger">
              •
            </Text>
            <Text variant="bodySmall" color="label" style={styles.text}>
              {t(`account.deletion.consequence.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      <Checkbox
        label={t('account.deletion.acknowledge')}
        checked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </ActionDialog>
  );
}

const styles = StyleSheet.create({
  consequences: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: tones.danger.tint,
  },
  consequence: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
