import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReceiptCard } from '../../components/receipts/ReceiptCard';
import { ReceiptFilters } from '../../components/receipts/ReceiptFilters';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { PagedFlatList } from '../../components/shell/PagedFlatList';
import { ResourceView } from '../../components/shell/ResourceView';
import { NoTopUps } from '../../components/top-ups/NoTopUps';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCardFilter } from '../../hooks/useCardFilter';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useResource } from '../../hooks/useResource';
import { getTopUpListResource } from '../../stores/topUpsStore';
import { space } from '../../utils/theme';

const SEARCH_DEBOUNCE_MS = 300;

export default function ReceiptsRoute(): ReactElement {
  const { t } = useTranslation();
  const cardFilter = useCardFilter();
  const { cardId } = cardFilter;
  const [searchText, setSearchText] = useState('');
  // Pasted text may hold tabs or line breaks, which the server refuses as control characters.
  const query = useDebouncedValue(searchText.replace(/\s+/g, ' ').trim(), SEARCH_DEBOUNCE_MS);

  const listResource = getTopUpListResource({ cardId, q: query });
  const topUps = useResource(listResource);
  const refresh = useAction(topUps.reload);
  useAnnouncement(query && topUps.data?.items.length === 0 ? t('receipts.noMatches.title') : null);

  function clearFilters(): void {
    setSearchText('');
    cardFilter.setCardId(undefined);
  }

  const emptyState = query ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('receipts.noMatches.title')}
      message={t('receipts.noMatches.hint')}
      action={{ label: t('receipts.showAll'), onPress: clearFilters }}
    />
  ) : (
    <NoTopUps />
  );

  return (
    <Screen
      inTabs
      scrollable={false}
      background="grey"
      title={t('receipts.title')}
      titleAction={{
        label: t('statements.title'),
        icon: 'documents-outline',
        onPress: () => router.navigate({ pathname: '/statements', params: { cardId } }),
      }}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
    >
      <ReceiptFilters
        searchText={searchText}
        onSearchTextChange={setSearchText}
        cardFilter={cardFilter}
      />
      <PagedFlatList
        key={`${cardId}:${query}`}
        list={topUps.data}
        renderItem={({ item }) => <ReceiptCard topUp={item} />}
        loadMoreErrorTitle={t('receipts.loadMoreFailed')}
        refreshing={refresh.isBusy}
        onRefresh={refresh.run}
        onLoadMore={listResource.loadMore}
        header={
          <View style={styles.header}>
            {topUps.data && <OfflineBanner updatedAt={topUps.updatedAt} />}
            <ResourceView resource={topUps} skeleton={<SkeletonRows rowCount={6} />}>
              {/* The empty view adds the gap between a banner and the first row. */}
              {({ items }) => (items.length === 0 ? emptyState : <View />)}
            </ResourceView>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
