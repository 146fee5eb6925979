import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardStatus } from '../../domain/schemas/cards';
import type { Tone } from '../../utils/theme';
import { StatusPill } from '../ui/StatusPill';

const TONE_BY_STATUS: Record<CardStatus, Tone> = {
  active: 'success',
  blocked: 'danger',
  expired: 'warning',
  unknown: 'neutral',
};

export function CardStatusPill({ status }: { status: CardStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill label={t(`cards.status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
