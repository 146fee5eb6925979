import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '../../domain/schemas/cards';
import { useAction } from '../../hooks/useAction';
import { useCard } from '../../hooks/useCard';
import { pushToast } from '../../stores/toastStore';
import { goBackOrHome } from '../../utils/goBackOrHome';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ResourceView } from '../shell/ResourceView';
import { Screen } from '../ui/Screen';

interface CardScreenProps {
  title: string;
  /** Enables pull to refresh. */
  onRefresh?: (cardId: string) => Promise<void>;
  children: (card: Card) => ReactNode;
}

/** A screen about the card in the route's `id` parameter, with its loading and failure states. */
export function CardScreen({ title, onRefresh, children }: CardScreenProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const card = useCard(id);
  const refresh = useAction(
    async () => {
      await onRefresh?.(id);
      pushToast(t('cardDetail.refreshed'));
    },
    { toastOnError: true },
  );

  return (
    <Screen
      title={title}
      onBack={goBackOrHome}
      refreshing={refresh.isBusy}
      onRefresh={onRefresh && refresh.run}
    >
      <ResourceView resource={card}>
        {(data) => (
          <>
            <OfflineBanner updatedAt={data.lastSyncedAt} />
            {children(data)}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
