import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PassProduct } from '../../domain/schemas/config';
import { useResource } from '../../hooks/useResource';
import { getPassQuoteResource } from '../../stores/passesStore';
import { hasErrorCode, getErrorMessage } from '../../utils/apiError';
import { formatCalendarDate } from '../../utils/dates';
import { ResourceView } from '../shell/ResourceView';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { FactRow } from '../ui/FactRow';
import { Text } from '../ui/Text';
import { OrderSummary } from './OrderSummary';
import { PassDates } from './PassDates';
import { ReviewScreen, type ReviewProps } from './ReviewScreen';

/** Retrying the quote cannot help with these. */
const PASS_RULE_CODES = [
  'pass_unknown',
  'pass_requires_personalised_card',
  'pass_profile_not_allowed',
  'pass_starts_after_card_expiry',
  'pass_already_queued',
] as const;

interface PassReviewProps extends ReviewProps {
  pass: Pick<PassProduct, 'id' | 'name'>;
}

export function PassReview({ pass, ...reviewProps }: PassReviewProps): ReactElement {
  const { card, draft, onChange } = reviewProps;
  const { t } = useTranslation();
  const quoteResource = useResource(getPassQuoteResource(card.id, pass.id));
  const { error, isLoading } = quoteResource;
  // The dates and price of an earlier quote may be out of date, so they are never offered.
  const quote = error || isLoading ? undefined : quoteResource.data;

  return (
    <ReviewScreen {...reviewProps} amountCents={quote?.priceCents}>
      {hasErrorCode(error, ...PASS_RULE_CODES) && !isLoading ? (
        <EmptyState
          icon="calendar-outline"
          tone="warning"
          title={t('purchase.pass.unavailable')}
          message={getErrorMessage(error)}
          action={{
            label: t('purchase.pass.chooseAgain'),
            onPress: () => onChange({ step: 'item', pass: null }),
          }}
        />
      ) : (
        <ResourceView resource={{ ...quoteResource, data: quote }}>
          {({ priceCents, startDate, endDate, daysAtRisk }) => (
            <>
              {daysAtRisk > 0 && (
                <Banner
                  kind="warning"
                  title={t('purchase.pass.outlivesTitle')}
                  message={t('purchase.pass.outlives', {
                    count: daysAtRisk,
                    date: formatCalendarDate(card.cardExpiry),
                  })}
                />
              )}
              <OrderSummary
                kind="pass"
                title={pass.name}
                amountCents={priceCents}
                cardAlias={card.alias}
                cardNumber={card.number}
              >
                <FactRow
                  label={t('purchase.review.channel')}
                  value={t(`purchase.channel.${draft.channel}.summary`)}
                />
                <PassDates startDate={startDate} endDate={endDate} />
                {draft.channel === 'online' && (
                  <Text variant="caption" color="secondary">
                    {t('purchase.pass.lateStart')}
                  </Text>
                )}
              </OrderSummary>
            </>
          )}
        </ResourceView>
      )}
    </ReviewScreen>
  );
}
