import type { NoticeKind } from '../../domain/schemas/notices';
import type { Tone } from '../../utils/theme';
import type { IconName } from '../ui/Icon';

export const NOTICE_APPEARANCES: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  auto_charge_made: { icon: 'repeat', tone: 'violet' },
  rule_paused: { icon: 'pause', tone: 'warning' },
  rule_replaced: { icon: 'swap-horizontal', tone: 'violet' },
  monthly_limit_reached: { icon: 'pause', tone: 'warning' },
  top_up_applied: { icon: 'checkmark', tone: 'success' },
  top_up_refunded: { icon: 'arrow-undo', tone: 'accent' },
  top_up_uncollected: { icon: 'time-outline', tone: 'accent' },
  low_balance: { icon: 'wallet-outline', tone: 'warning' },
  pass_ending: { icon: 'calendar-outline', tone: 'accent' },
  card_expiring: { icon: 'calendar-outline', tone: 'accent' },
  payment_method_expiring: { icon: 'card-outline', tone: 'accent' },
  card_linked_by_other: { icon: 'people-outline', tone: 'primary' },
  access_requested: { icon: 'people-outline', tone: 'primary' },
  role_changed: { icon: 'people-outline', tone: 'primary' },
  link_removed: { icon: 'unlink-outline', tone: 'primary' },
  card_lost: { icon: 'alert', tone: 'danger' },
  card_found: { icon: 'checkmark', tone: 'success' },
  operator_message: { icon: 'megaphone', tone: 'danger' },
};
