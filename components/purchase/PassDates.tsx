import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PassQuote } from '../../domain/schemas/config';
import { formatCalendarDate } from '../../utils/dates';
import { FactRow } from '../ui/FactRow';

export function PassDates({
  startDate,
  endDate,
}: Pick<PassQuote, 'startDate' | 'endDate'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FactRow label={t('purchase.review.startDate')} value={formatCalendarDate(startDate)} />
      <FactRow label={t('purchase.review.endDate')} value={formatCalendarDate(endDate)} />
    </>
  );
}
