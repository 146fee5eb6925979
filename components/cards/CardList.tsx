import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '../../domain/schemas/cards';
import { EmptyState } from '../ui/EmptyState';
import { CardListItem } from './CardListItem';
import { useLinkCardAction } from './useLinkCardAction';

export function CardList({ cards }: { cards: Card[] }): ReactNode {
  const { t } = useTranslation();
  const linkAction = useLinkCardAction();

  if (cards.length === 0) {
    return (
      <EmptyState
        icon="card-outline"
        title={t('cards.empty.title')}
        message={t('cards.empty.hint')}
        action={linkAction}
      />
    );
  }
  return cards.map((card) => <CardListItem key={card.id} card={card} />);
}
