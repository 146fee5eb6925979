import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptFacts } from '../../components/receipts/ReceiptFacts';
import { ReceiptFileActions } from '../../components/receipts/ReceiptFileActions';
import { ReceiptSummary } from '../../components/receipts/ReceiptSummary';
import { TopUpActions } from '../../components/receipts/TopUpActions';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { TopUpTimeline } from '../../components/top-ups/TopUpTimeline';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useAction } from '../../hooks/useAction';
import { usePolling } from '../../hooks/usePolling';
import { useResource } from '../../hooks/useResource';
import { findListedTopUp, getTopUpResource } from '../../stores/topUpsStore';
import { hasErrorCode } from '../../utils/apiError';
import { goBackOrHome } from '../../utils/goBackOrHome';
import { getTopUpStatus, type TopUpStatus } from '../../utils/topUpStatus';

/** These normally end within seconds, with no action by the rider. */
const TRANSIENT_STATUSES: TopUpStatus[] = ['sending', 'cancelling'];

export default function ReceiptRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useResource(getTopUpResource(id));
  const refresh = useAction(resource.reload);
  const data = resource.data ?? findListedTopUp(id);
  usePolling(
    resource.reload,
    data !== undefined && TRANSIENT_STATUSES.includes(getTopUpStatus(data)),
  );

  if (hasErrorCode(resource.error, 'not_found')) {
    return (
      <Screen title={t('receipts.detail.title')} onBack={goBackOrHome}>
        <EmptyState
          icon="receipt-outline"
          tone="neutral"
          title={t('receipts.notFound.title')}
          message={t('receipts.notFound.hint')}
          action={{ label: t('receipts.showAll'), onPress: () => router.dismissTo('/receipts') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('receipts.detail.title')}
      onBack={goBackOrHome}
      refreshing={refresh.isBusy}
      onRefresh={refresh.run}
      footer={data && <ReceiptFileActions topUp={data} />}
    >
      {data && <OfflineBanner updatedAt={resource.updatedAt} />}
      <ResourceView resource={{ ...resource, data }}>
        {(topUp) => (
          <>
            <ReceiptSummary topUp={topUp} />
            <SectionHeading title={t('topUps.timeline.title')} />
            <TopUpTimeline topUp={topUp} />
            <TopUpActions topUp={topUp} />
            <SectionHeading title={t('receipts.detail.heading')} />
            <ReceiptFacts topUp={topUp} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
