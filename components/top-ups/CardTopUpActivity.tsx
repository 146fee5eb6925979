import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResource } from '../../hooks/useResource';
import { getTopUpListResource } from '../../stores/topUpsStore';
import { ResourceView } from '../shell/ResourceView';
import { TextLink } from '../ui/TextLink';
import { TopUpActivity } from './TopUpActivity';

const MAX_ROW_COUNT = 6;

/** The account's latest top-ups of one card. */
export function CardTopUpActivity({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation();
  const topUps = useResource(getTopUpListResource({ cardId }));
  return (
    <ResourceView resource={topUps}>
      {({ items }) => (
        <>
          <TopUpActivity topUps={items.slice(0, MAX_ROW_COUNT)} />
          {items.length > MAX_ROW_COUNT && (
            <TextLink
              label={t('common.seeAll')}
              onPress={() => router.dismissTo({ pathname: '/receipts', params: { cardId } })}
            />
          )}
        </>
      )}
    </ResourceView>
  );
}
