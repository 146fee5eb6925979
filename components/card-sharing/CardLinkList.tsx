import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResource } from '../../hooks/useResource';
import { getCardLinksResource } from '../../stores/cardSharingStore';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeading } from '../ui/SectionHeading';
import { SkeletonRows } from '../ui/SkeletonRows';
import { CardLinkPanel } from './CardLinkPanel';

/** The holder's view of the other accounts that have linked a card. */
export function CardLinkList({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation();
  const links = useResource(getCardLinksResource(cardId));

  return (
    <>
      <SectionHeading title={t('cardDetail.sharing.others')} />
      <ResourceView resource={links} skeleton={<SkeletonRows rowCount={2} />}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon="people-outline"
              title={t('cardDetail.sharing.emptyTitle')}
              message={t('cardDetail.sharing.emptyHint')}
            />
          ) : (
            data.map((link) => <CardLinkPanel key={link.id} cardId={cardId} link={link} />)
          )
        }
      </ResourceView>
    </>
  );
}
