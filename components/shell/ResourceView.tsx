import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../hooks/useOfflineReason';
import type { ResourceResult } from '../../hooks/useResource';
import { getErrorMessage, hasErrorCode } from '../../utils/apiError';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonRows } from '../ui/SkeletonRows';
import { NotFoundState } from './NotFoundState';

interface ResourceViewProps<Data> {
  resource: ResourceResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `resource` or, without data, its loading, offline or error state. */
export function ResourceView<Data>({
  resource: { data, error, isLoading, reload },
  skeleton = <SkeletonRows />,
  children,
}: ResourceViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const retryAction = { label: t('common.retry'), onPress: reload };
  const errorMessage = error && !isLoading && !offlineReason ? getErrorMessage(error) : null;

  if (data !== undefined) {
    return (
      <>
        {errorMessage && (
          <Banner
            kind="warning"
            title={t('common.refreshFailed')}
            message={errorMessage}
            action={retryAction}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (errorMessage && hasErrorCode(error, 'not_found')) {
    return <NotFoundState title={t('common.notFound.itemTitle')} />;
  }
  if (errorMessage) return <ErrorState message={errorMessage} onRetry={reload} />;
  if (offlineReason && !isLoading) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline')}
        message={offlineReason}
        action={retryAction}
      />
    );
  }
  return skeleton;
}
