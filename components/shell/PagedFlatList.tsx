import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  InteractionManager,
  Platform,
  StyleSheet,
  type ListRenderItem,
} from 'react-native';

import type { PagedList } from '../../stores/resource/createPagedResource';
import { getErrorMessage } from '../../utils/apiError';
import { space } from '../../utils/theme';
import { Banner } from '../ui/Banner';
import { PullToRefresh } from '../ui/PullToRefresh';
import { SkeletonRows } from '../ui/SkeletonRows';

const TASK_DEADLINE_MS = 16;

// Without a deadline, react-native-web mounts further rows in an idle callback. The browser
// postpones that for as long as the rider scrolls, which leaves the list blank.
if (Platform.OS === 'web') InteractionManager.setDeadline(TASK_DEADLINE_MS);

interface PagedFlatListProps<Item> {
  list: PagedList<Item> | undefined;
  renderItem: ListRenderItem<Item>;
  /** Scrolls with the rows. */
  header: ReactElement;
  refreshing: boolean;
  /** The title of the banner that reports a failure to load the next page. */
  loadMoreErrorTitle: string;
  onRefresh: () => void;
  onLoadMore: () => void;
}

/** A virtualised view of a paged resource, which loads the next page as the end comes near. */
export function PagedFlatList<Item extends { id: string }>({
  list,
  renderItem,
  header,
  refreshing,
  loadMoreErrorTitle,
  onRefresh,
  onLoadMore,
}: PagedFlatListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const nextPageStatus = list?.loadMoreError ? (
    <Banner
      kind="error"
      title={loadMoreErrorTitle}
      message={getErrorMessage(list.loadMoreError)}
      action={{ label: t('common.retry'), onPress: onLoadMore }}
    />
  ) : (
    <SkeletonRows rowCount={1} />
  );

  return (
    <FlatList
      data={list?.items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={list?.hasMore ? nextPageStatus : null}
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
