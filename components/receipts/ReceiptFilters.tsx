import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardFilter } from '../../hooks/useCardFilter';
import { getCardName } from '../../utils/cardText';
import { space } from '../../utils/theme';
import { ChoiceChips } from '../ui/ChoiceChips';
import { SearchField } from '../ui/SearchField';

const MAX_SEARCH_LENGTH = 100;
const ALL_CARDS = 'all';

interface ReceiptFiltersProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  cardFilter: CardFilter;
}

export function ReceiptFilters({
  searchText,
  onSearchTextChange,
  cardFilter: { cards, cardId, setCardId },
}: ReceiptFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.filters}>
      <View style={styles.search}>
        <SearchField
          label={t('receipts.searchLabel')}
          placeholder={t('receipts.searchPlaceholder')}
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={onSearchTextChange}
        />
      </View>
      {(cards.length > 1 || cardId !== undefined) && (
        <ChoiceChips
          scrollable
          label={t('receipts.filterLabel')}
          options={[
            { value: ALL_CARDS, label: t('receipts.allCards') },
            ...cards.map((card) => ({ value: card.id, label: getCardName(card) })),
          ]}
          value={cardId ?? ALL_CARDS}
          onChange={(value) => setCardId(value === ALL_CARDS ? undefined : value)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingVertical: space.md },
  search: { paddingHorizontal: space.lg },
});
