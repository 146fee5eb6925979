import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween } from '../../domain/calendarDate';
import type { Card } from '../../domain/schemas/cards';
import { useRideContext } from '../../hooks/useRideContext';
import { findAttentionItems, type AttentionReason } from '../../utils/cardReadiness';
import { getCardName } from '../../utils/cardText';
import { formatCalendarDate } from '../../utils/dates';
import { space } from '../../utils/theme';
import { IconCircle } from '../ui/IconCircle';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { useIsLargeText } from '../ui/useIsLargeText';

interface Fix {
  textKey: 'topUp' | 'renewPass' | 'fixRule' | 'getHelp';
  getPath: (cardId: string) => string;
}

const TOP_UP: Fix = { textKey: 'topUp', getPath: (cardId) => `/cards/${cardId}/top-up` };
const GET_HELP: Fix = { textKey: 'getHelp', getPath: () => '/settings/help' };

const FIX_BY_REASON: Record<AttentionReason, Fix> = {
  noRides: TOP_UP,
  lowBalance: TOP_UP,
  passEnding: { textKey: 'renewPass', getPath: (cardId) => `/cards/${cardId}/top-up?kind=pass` },
  autoRechargePaused: { textKey: 'fixRule', getPath: (cardId) => `/cards/${cardId}/auto-recharge` },
  passRenewalPaused: { textKey: 'fixRule', getPath: (cardId) => `/cards/${cardId}/pass-renewal` },
  unusable: GET_HELP,
  cardExpiring: GET_HELP,
};

/** Names the most urgent problem among `cards` with its fix, and the other cards that have one. */
export function AttentionLine({ cards }: { cards: Card[] }): ReactElement | null {
  const { t } = useTranslation();
  const context = useRideContext();
  const isLargeText = useIsLargeText();
  const [firstItem, ...otherItems] = context ? findAttentionItems(cards, context) : [];
  if (!context || !firstItem) return null;

  const { card, reason } = firstItem;
  const { textKey, getPath } = FIX_BY_REASON[reason];
  const message = t(`cards.attention.reason.${reason}`, {
    name: getCardName(card),
    count: countDaysBetween(context.today, card.passExpiry ?? context.today),
    date: formatCalendarDate(card.cardExpiry),
  });
  const otherNames = otherItems.map((item) => getCardName(item.card));

  return (
    <Panel style={styles.panel}>
      {!isLargeText && <IconCircle icon="alert" tone="warning" size={32} />}
      <View style={styles.body}>
        <View role="status" style={styles.texts}>
          <Text variant="bodySmall" weight="medium">
            {message}
          </Text>
          {otherNames.length > 0 && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {t('cards.attention.others', { names: otherNames.join(', ') })}
            </Text>
          )}
        </View>
        <TextLink
          label={t(`cards.attention.action.${textKey}`)}
          onPress={() => router.navigate(getPath(card.id))}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.md,
  },
  // The action wraps under the texts when both don't fit side by side.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
