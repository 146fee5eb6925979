import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CARD_TOP_UP_COUNT, MAX_TRIP_COUNT } from '../../domain/limits';
import type { Card } from '../../domain/schemas/cards';
import { getCardTopUpsResource, getTripsResource } from '../../stores/cardDetailStore';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatSignedMoney } from '../../utils/money';
import { CardTopUpActivity } from '../top-ups/CardTopUpActivity';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeading } from '../ui/SectionHeading';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CardHistory } from './CardHistory';

const TABS = ['appTopUps', 'trips', 'cardTopUps'] as const;
/** Any other source is the name of a sales point, and is shown as the operator wrote it. */
const TRANSLATED_SOURCES = ['online', 'nfc', 'kiosk'] as const;

export function CardActivityTabs({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('appTopUps');

  return (
    <>
      <SectionHeading
        title={t(card.isPhysical ? 'cardDetail.activity' : 'cardDetail.tabs.appTopUps')}
      />
      {card.isPhysical && (
        <SegmentedControl
          label={t('cardDetail.activity')}
          options={TABS.map((value) => ({ value, label: t(`cardDetail.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {tab === 'appTopUps' && <CardTopUpActivity cardId={card.id} />}
      {tab === 'trips' && <TripHistory card={card} />}
      {tab === 'cardTopUps' && <CardTopUpHistory card={card} />}
    </>
  );
}

function TripHistory({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  return (
    <CardHistory
      card={card}
      label={t('cardDetail.tabs.trips')}
      resource={getTripsResource(card.id)}
      emptyState={
        <EmptyState
          icon="bus-outline"
          title={t('cardDetail.trips.emptyTitle')}
          message={t('cardDetail.trips.emptyHint', { limit: MAX_TRIP_COUNT })}
        />
      }
      getRowProps={({ at, line, stop, fareCents }) => ({
        icon: 'bus-outline',
        title: stop ? `${line} · ${stop}` : line,
        subtitle: formatRelativeDateTime(at),
        value: formatSignedMoney(-fareCents),
        valueColor: fareCents > 0 ? 'danger' : 'secondary',
      })}
    />
  );
}

function CardTopUpHistory({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();

  function getSourceName(source: string): string {
    const key = TRANSLATED_SOURCES.find((candidate) => candidate === source);
    return key ? t(`cardDetail.cardTopUps.source.${key}`) : source;
  }

  return (
    <CardHistory
      card={card}
      label={t('cardDetail.tabs.cardTopUps')}
      resource={getCardTopUpsResource(card.id)}
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title={t('cardDetail.cardTopUps.emptyTitle')}
          message={t('cardDetail.cardTopUps.emptyHint', { limit: MAX_CARD_TOP_UP_COUNT })}
        />
      }
      getRowProps={({ at, amountCents, source }) => ({
        icon: 'arrow-down',
        tone: 'success',
        title: getSourceName(source),
        subtitle: formatRelativeDateTime(at),
        value: formatSignedMoney(amountCents),
        valueColor: 'success',
      })}
    />
  );
}
