import type { TopUpKind } from '../../domain/schemas/topUps';
import type { RowContent } from '../ui/RowLayout';

export const RULE_APPEARANCES: Record<TopUpKind, Pick<RowContent, 'icon' | 'tone'>> = {
  wallet: { icon: 'repeat', tone: 'violet' },
  pass: { icon: 'calendar-outline', tone: 'success' },
};
