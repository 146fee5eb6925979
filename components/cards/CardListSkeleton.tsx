import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii, sizes } from '../../utils/theme';
import { Panel } from '../ui/Panel';
import { Skeleton } from '../ui/Skeleton';

export function CardListSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Panel accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width="50%" height={20} />
      <Skeleton width="35%" />
      <Skeleton width="45%" height={48} radius={radii.sm} />
      <Skeleton height={sizes.touchTarget} radius={radii.md} />
    </Panel>
  );
}
