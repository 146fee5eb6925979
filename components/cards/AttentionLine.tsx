import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { useRideContext } from '../../hooks/useRideContext';
import { findAttentionItems } from '../../utils/cardReadiness';
import { getCardName } from '../../utils/cardText';
import { formatCalendarDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import { IconCircle } from '../ui/IconCircle';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { useIsLargeText } from '../ui/useIsLargeText';

const TOP_UP = { textKey: 'topUp', pathname: '/cards/[id]/top-up', params: {} } as const;
const GET_HELP = { textKey: 'getHelp', pathname: '/settings/help', params: {} } as const;

const FIX_BY_REASON = {
  noRides: TOP_UP,
  lowBalance: TOP_UP,
  passEnding: { ...TOP_UP, textKey: 'renewPass', params: { kind: 'pass' } },
  autoRechargePaused: { textKey: 'fixRule', pathname: '/cards/[id]/auto-recharge', params: {} },
  passRenewalPaused: { textKey: 'fixRule', pathname: '/cards/[id]/pass-renewal', params: {} },
  unusable: GET_HELP,
  cardExpiring: GET_HELP,
} as const;

/** Names the most urgent problem among `cards` with its fix, and the other cards that have one. */
export function AttentionLine({ cards }: { cards: Card[] }): ReactElement | null {
  const { t } = useTranslation();
  const context = useRideContext();
  const isLargeText = useIsLargeText();
  const [firstItem, ...otherItems] = context ? findAttentionItems(cards, context) : [];
  if (!firstItem) return null;

  const { card, reason } = firstItem;
  const { textKey, pathname, params } = FIX_BY_REASON[reason];
  const date = (reason === 'passEnding' && card.passExpiry) || card.cardExpiry;
  const [secondItem] = otherItems;

  return (
    <Panel style={[styles.panel, !isLargeText && styles.row]}>
      <IconCircle icon="alert" tone="warning" size={32} />
      <View role="status" style={!isLargeText && styles.texts}>
        <Text variant="bodySmall" weight="medium">
          {t(`cards.attention.reason.${reason}`, {
            name: getCardName(card),
            date: formatCalendarDate(date),
          })}
        </Text>
        {secondItem && (
          <Text variant="caption" color="secondary">
            {t('cards.attention.more', {
              count: otherItems.length,
              name: getCardName(secondItem.card),
            })}
          </Text>
        )}
      </View>
      <TextLink
        label={t(`cards.attention.action.${textKey}`)}
        onPress={() => router.navigate({ pathname, params: { ...params, id: card.id } })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'flex-start', paddingVertical: space.sm, paddingLeft: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
