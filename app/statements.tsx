import { formatISO } from 'date-fns/formatISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { OfflineBanner } from '../components/shell/OfflineBanner';
import { PeriodPicker } from '../components/statements/PeriodPicker';
import { StatementCardPicker } from '../components/statements/StatementCardPicker';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Deferred } from '../components/ui/Deferred';
import { Panel } from '../components/ui/Panel';
import { RadioRow } from '../components/ui/RadioRow';
import { Screen } from '../components/ui/Screen';
import { SectionHeading } from '../components/ui/SectionHeading';
import { Text } from '../components/ui/Text';
import type { StatementQuery } from '../domain/schemas/topUps';
import { useAction } from '../hooks/useAction';
import { useCardFilter } from '../hooks/useCardFilter';
import { useIsOffline } from '../hooks/useIsOffline';
import { useRideContext } from '../hooks/useRideContext';
import { shareStatement } from '../stores/documentsStore';
import { getCardName } from '../utils/cardText';
import { formatCalendarDate } from '../utils/dates';
import { goBackOrHome } from '../utils/goBackOrHome';
import {
  getPresetPeriod,
  validatePeriod,
  type Period,
  type PeriodPreset,
} from '../utils/statementPeriod';

const FORMAT_OPTIONS = [
  { value: 'pdf', icon: 'document-text-outline', tone: 'accent' },
  { value: 'csv', icon: 'grid-outline', tone: 'success' },
] as const;

export default function StatementsRoute(): ReactElement {
  const { t } = useTranslation();
  const today = useRideContext()?.today ?? formatISO(new Date(), { representation: 'date' });
  const isOffline = useIsOffline();
  const cardFilter = useCardFilter();
  const [selection, setSelection] = useState<PeriodPreset | Period>('thisMonth');
  const [format, setFormat] = useState<StatementQuery['format']>('pdf');

  const isPreset = typeof selection === 'string';
  const period = isPreset ? getPresetPeriod(selection, today) : selection;
  const isPeriodValid = validatePeriod(period) === null;
  const card = cardFilter.cards.find(({ id }) => id === cardFilter.cardId);
  const share = useAction(() => shareStatement({ ...period, format, cardId: cardFilter.cardId }));

  return (
    <Screen
      title={t('statements.title')}
      onBack={goBackOrHome}
      footer={
        <>
          {share.errorMessage && !isOffline && <Banner kind="error" message={share.errorMessage} />}
          {isPeriodValid && (
            <Text variant="caption" color="secondary" align="center" numberOfLines={2}>
              {formatCalendarDate(period.from)} – {formatCalendarDate(period.to)} ·{' '}
              {card ? getCardName(card) : t('receipts.allCards')}
            </Text>
          )}
          <Button
            label={t(Platform.OS === 'web' ? 'statements.download' : 'statements.share')}
            icon={Platform.OS === 'web' ? 'download-outline' : 'share-outline'}
            busy={share.isBusy}
            disabled={isOffline || !isPeriodValid}
            onPress={share.run}
          />
        </>
      }
    >
      <OfflineBanner />
      <Text variant="bodySmall" color="label">
        {t('statements.intro')}
      </Text>

      <SectionHeading title={t('statements.period')} />
      <PeriodPicker preset={isPreset ? selection : null} period={period} onChange={setSelection} />

      <SectionHeading title={t('statements.format')} />
      <Panel variant="ruled" role="radiogroup" aria-label={t('statements.format')}>
        {FORMAT_OPTIONS.map(({ value, ...appearance }) => (
          <RadioRow
            key={value}
            {...appearance}
            title={t(`statements.formats.${value}.title`)}
            subtitle={t(`statements.formats.${value}.hint`)}
            selected={value === format}
            onPress={() => setFormat(value)}
          />
        ))}
      </Panel>

      <SectionHeading title={t('statements.card')} />
      <Deferred>
        <StatementCardPicker {...cardFilter} />
      </Deferred>
    </Screen>
  );
}
