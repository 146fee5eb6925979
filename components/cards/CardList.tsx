import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatRelativeDateTime } from '../../utils/dates';
import { OfflineBanner } from '../shell/OfflineBanner';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { AttentionLine } from './AttentionLine';
import { CardListItem } from './CardListItem';

export function CardList({ cards }: { cards: Card[] }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // The card system's time, not the reply's: during its outage the server answers with old values.
  const [oldestSyncedAt] = cards.map((card) => card.lastSyncedAt).sort();
  const linkAction = {
    label: t('cards.link'),
    icon: 'add-circle-outline',
    disabled: isOffline,
    onPress: () => router.navigate('/link-card'),
  } as const;

  if (!oldestSyncedAt) {
    return (
      <>
        <OfflineBanner />
        <SectionHeading title={t('cards.title')} />
        <EmptyState
          icon="card-outline"
          title={t('cards.empty.title')}
          message={t('cards.empty.hint')}
          action={linkAction}
        />
      </>
    );
  }

  return (
    <>
      {isOffline ? <OfflineBanner updatedAt={oldestSyncedAt} /> : <AttentionLine cards={cards} />}
      <View>
        <SectionHeading title={t('cards.title')} action={linkAction} />
        {!isOffline && (
          <Text variant="caption" color="label">
            {t('common.lastUpdated', { time: formatRelativeDateTime(oldestSyncedAt) })}
          </Text>
        )}
      </View>
      {cards.map((card) => (
        <CardListItem key={card.id} card={card} />
      ))}
    </>
  );
}
