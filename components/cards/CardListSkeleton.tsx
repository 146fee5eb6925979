import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii, sizes, space } from '../../utils/theme';
import { Panel } from '../ui/Panel';
import { Pulse } from '../ui/Pulse';
import { Skeleton } from '../ui/Skeleton';

export function CardListSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <Panel accessible role="progressbar" aria-label={t('common.loading')}>
      <Pulse style={{ gap: space.md }}>
        <Skeleton width="50%" height={20} />
        <Skeleton width="35%" />
        <Skeleton width="45%" height={48} radius={radii.sm} />
        <Skeleton height={sizes.touchTarget} radius={radii.md} />
      </Pulse>
    </Panel>
  );
}
