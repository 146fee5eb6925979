import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { formatRelativeDateTime } from '../../utils/dates';
import { sizes } from '../../utils/theme';
import { RefreshButton } from '../ui/RefreshButton';
import { Text } from '../ui/Text';

interface CardListHeadingProps {
  cards: Card[] | undefined;
  refreshing: boolean;
  onRefresh: () => void;
}

/** The title of My Cards, with the age of its oldest balance. */
export function CardListHeading({
  cards = [],
  ...refreshProps
}: CardListHeadingProps): ReactElement {
  const { t } = useTranslation();
  // The card system's time, not the reply's: during its outage the server answers with old values.
  const [oldestSyncedAt] = cards.map((card) => card.lastSyncedAt).sort();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="heading" color="heading">
          {t('cards.title')}
        </Text>
        {oldestSyncedAt && (
          <Text variant="caption" color="label">
            {t('common.lastUpdated', { time: formatRelativeDateTime(oldestSyncedAt) })}
          </Text>
        )}
      </View>
      <RefreshButton color="link" {...refreshProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  texts: { flex: 1 },
});
