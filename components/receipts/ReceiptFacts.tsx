import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupCardDigits } from '../../domain/cardNumber';
import type { TopUp } from '../../domain/schemas/topUps';
import { pushToast } from '../../stores/toastStore';
import { spellDigits } from '../../utils/cardText';
import { formatCalendarDate, formatDateTime } from '../../utils/dates';
import { radii, space, textColors, tones } from '../../utils/theme';
import { FactRow } from '../ui/FactRow';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

export function ReceiptFacts({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const { reference, cardNumber, passStartDate, passEndDate, receiptNumber } = topUp;

  async function copyReference(): Promise<void> {
    const isCopied = await setStringAsync(reference).catch(() => false);
    if (isCopied) pushToast(t('receipts.detail.referenceCopied'));
    else pushToast(t('receipts.detail.copyFailed'), 'error');
  }

  return (
    <Panel>
      <Tappable
        aria-label={t('receipts.detail.copyReference', { reference })}
        onPress={copyReference}
        style={styles.reference}
      >
        <View style={styles.referenceTexts}>
          <Text variant="caption" color="secondary">
            {t('receipts.detail.reference')}
          </Text>
          <Text variant="subheading" style={styles.code}>
            {reference}
          </Text>
        </View>
        <Icon name="copy-outline" color={textColors.primary} />
      </Tappable>
      <FactRow
        label={t('receipts.detail.cardNumber')}
        value={groupCardDigits(cardNumber)}
        spokenValue={spellDigits(cardNumber)}
      />
      <FactRow label={t('receipts.detail.date')} value={formatDateTime(topUp.createdAt)} />
      <FactRow label={t('receipts.detail.method')} value={t(`topUps.channel.${topUp.channel}`)} />
      {passStartDate && (
        <FactRow label={t('receipts.detail.passStart')} value={formatCalendarDate(passStartDate)} />
      )}
      {passEndDate && (
        <FactRow label={t('receipts.detail.passEnd')} value={formatCalendarDate(passEndDate)} />
      )}
      {receiptNumber !== null && (
        <FactRow label={t('receipts.detail.receiptNumber')} value={String(receiptNumber)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  reference: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: tones.primary.tint,
  },
  referenceTexts: { flex: 1 },
  code: { letterSpacing: 1 },
});
