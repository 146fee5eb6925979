import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TopUpKind } from '../../domain/schemas/topUps';
import { space } from '../../utils/theme';
import { Divider } from '../ui/Divider';
import { FactRow } from '../ui/FactRow';
import { IconCircle } from '../ui/IconCircle';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { formatCardIdentity, formatPrice } from './purchaseTexts';

const SYMBOL_BY_KIND = {
  wallet: { icon: 'wallet-outline', tone: 'primary' },
  pass: { icon: 'calendar-outline', tone: 'violet' },
} as const;

interface OrderSummaryProps {
  kind: TopUpKind;
  title: string;
  amountCents: number;
  cardAlias: string | null;
  cardNumber: string;
  /** Further FactRows. */
  children: ReactNode;
}

/** What is bought, for how much and for which card. The review and the result both show it. */
export function OrderSummary({
  kind,
  title,
  amountCents,
  cardAlias,
  cardNumber,
  children,
}: OrderSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <View accessible style={styles.head}>
        <IconCircle {...SYMBOL_BY_KIND[kind]} size={48} />
        <View style={styles.texts}>
          <Text variant="labelSmall" color="secondary">
            {title}
          </Text>
          <Text variant="amount" maxFontSizeMultiplier={1.4}>
            {formatPrice(amountCents)}
          </Text>
        </View>
      </View>
      <Divider />
      <FactRow label={t('purchase.review.card')} {...formatCardIdentity(cardAlias, cardNumber)} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
