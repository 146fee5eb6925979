import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItem } from 'react-native';

import { NoticeDialog } from '../../components/notices/NoticeDialog';
import { NoticeRow } from '../../components/notices/NoticeRow';
import { NoticeToggles } from '../../components/notices/NoticeToggles';
import { PushPermissionBanner } from '../../components/notices/PushPermissionBanner';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { PagedFlatList } from '../../components/shell/PagedFlatList';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import type { Notice } from '../../domain/schemas/notices';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResource } from '../../hooks/useResource';
import {
  markAllNoticesRead,
  markNoticeRead,
  noticeResources,
  type NoticeFilter,
} from '../../stores/noticesStore';
import { overviewResource } from '../../stores/overviewStore';
import { pushToast } from '../../stores/toastStore';
import { space } from '../../utils/theme';

const FILTERS: NoticeFilter[] = ['all', 'unread'];

export default function NotificationsRoute(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState<NoticeFilter>('all');
  const [selectedNotice, setSelectedNotice] = useState<Notice | null>(null);
  const notices = useResource(noticeResources[filter]);
  const overview = useResource(overviewResource);
  const hasUnread = (overview.data?.unreadNoticeCount ?? 0) > 0;

  const list = useMemo(() => {
    if (!notices.data || filter === 'all') return notices.data;
    return { ...notices.data, items: notices.data.items.filter(({ read }) => !read) };
  }, [notices.data, filter]);

  const refresh = useAction(() => Promise.all([notices.reload(), overview.reload()]));
  const markAll = useAction(
    async () => {
      await markAllNoticesRead();
      pushToast(t('notices.allRead'));
    },
    { toastOnError: true },
  );

  const markAllAction = {
    label: t('notices.markAllRead'),
    icon: 'checkmark-done',
    disabled: isOffline,
    onPress: markAll.run,
  } as const;

  const openNotice = useCallback((notice: Notice) => {
    setSelectedNotice(notice);
    // On failure the notice visibly stays unread, and an error would only interrupt reading it.
    markNoticeRead(notice).catch(() => undefined);
  }, []);
  const renderNotice = useCallback<ListRenderItem<Notice>>(
    ({ item }) => <NoticeRow notice={item} onPress={openNotice} />,
    [openNotice],
  );

  const emptyState = (
    <EmptyState
      icon="notifications-outline"
      title={t(`notices.empty.${filter}.title`)}
      message={t(`notices.empty.${filter}.hint`)}
    />
  );

  return (
    <Screen
      inTabs
      scrollable={false}
      background="white"
      title={t('notices.title')}
      titleAction={hasUnread ? markAllAction : undefined}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
    >
      <PagedFlatList
        list={list}
        renderItem={renderNotice}
        loadMoreErrorTitle={t('notices.loadMoreFailed')}
        refreshing={refresh.isBusy}
        onRefresh={refresh.run}
        onLoadMore={noticeResources[filter].loadMore}
        header={
          <View style={styles.header}>
            {list && <OfflineBanner updatedAt={notices.updatedAt} />}
            <PushPermissionBanner />
            {overview.data && <NoticeToggles user={overview.data.user} />}
            <SegmentedControl
              label={t('notices.filterLabel')}
              options={FILTERS.map((value) => ({ value, label: t(`notices.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
            <ResourceView
              resource={{ ...notices, data: list }}
              skeleton={<SkeletonRows rowCount={5} />}
            >
              {/* The empty view adds the gap above the first row. */}
              {({ items, hasMore }) => (items.length === 0 && !hasMore ? emptyState : <View />)}
            </ResourceView>
          </View>
        }
      />
      {selectedNotice && (
        <NoticeDialog notice={selectedNotice} onClose={() => setSelectedNotice(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.md },
});
