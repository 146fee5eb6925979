import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  PERIOD_PRESETS,
  validatePeriod,
  type Period,
  type PeriodPreset,
} from '../../utils/statementPeriod';
import { ChoiceChips } from '../ui/ChoiceChips';
import { DateField } from '../ui/DateField';
import { Panel } from '../ui/Panel';

interface PeriodPickerProps {
  /** Null once a date has been edited. */
  preset: PeriodPreset | null;
  period: Period;
  onChange: (selection: PeriodPreset | Period) => void;
}

export function PeriodPicker({ preset, period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const errors = validatePeriod(period);
  return (
    <Panel>
      <ChoiceChips
        maxColumnCount={2}
        label={t('statements.period')}
        options={PERIOD_PRESETS.map((value) => ({
          value,
          label: t(`statements.presets.${value}`),
        }))}
        value={preset}
        onChange={onChange}
      />
      <DateField
        label={t('statements.from')}
        value={period.from}
        error={errors?.from && t(`statements.errors.${errors.from}`)}
        onChange={(from) => onChange({ ...period, from })}
      />
      <DateField
        label={t('statements.to')}
        value={period.to}
        error={errors?.to && t(`statements.errors.${errors.to}`)}
        onChange={(to) => onChange({ ...period, to })}
      />
    </Panel>
  );
}
