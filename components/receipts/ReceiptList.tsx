import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import type { TopUp } from '../../domain/schemas/topUps';
import type { PagedList } from '../../stores/resource/createPagedResource';
import { getErrorMessage } from '../../utils/apiError';
import { space } from '../../utils/theme';
import { Banner } from '../ui/Banner';
import { PullToRefresh } from '../ui/PullToRefresh';
import { SkeletonRows } from '../ui/SkeletonRows';
import { ReceiptCard } from './ReceiptCard';

interface ReceiptListProps {
  list: PagedList<TopUp> | undefined;
  /** Scrolls with the rows. */
  header: ReactElement;
  refreshing: boolean;
  onRefresh: () => void;
  onLoadMore: () => void;
}

export function ReceiptList({
  list,
  header,
  refreshing,
  onRefresh,
  onLoadMore,
}: ReceiptListProps): ReactElement {
  return (
    <FlatList
      data={list?.items}
      renderItem={renderReceipt}
      ListHeaderComponent={header}
      ListFooterComponent={
        list?.hasMore ? <NextPageStatus error={list.loadMoreError} onRetry={onLoadMore} /> : null
      }
      // After a failure only the retry button loads more, so that scrolling does not repeat it.
      onEndReached={list?.loadMoreError ? undefined : onLoadMore}
      onEndReachedThreshold={2}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
}

function renderReceipt({ item }: ListRenderItemInfo<TopUp>): ReactElement {
  return <ReceiptCard topUp={item} />;
}

function NextPageStatus({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  if (!error) return <SkeletonRows rowCount={1} />;
  return (
    <Banner
      kind="error"
      title={t('receipts.loadMoreFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
