import type { Tone } from '../../utils/theme';
import type { TopUpStatus } from '../../utils/topUpStatus';
import type { IconName } from '../ui/Icon';

export const STATUS_APPEARANCES: Record<TopUpStatus, { icon: IconName; tone: Tone }> = {
  awaitingPayment: { icon: 'card-outline', tone: 'warning' },
  sending: { icon: 'paper-plane-outline', tone: 'primary' },
  awaitingTap: { icon: 'radio-outline', tone: 'warning' },
  verifying: { icon: 'hourglass-outline', tone: 'warning' },
  awaitingBus: { icon: 'bus-outline', tone: 'primary' },
  cancelling: { icon: 'hourglass-outline', tone: 'warning' },
  applied: { icon: 'arrow-down', tone: 'success' },
  cancelled: { icon: 'close', tone: 'neutral' },
  failed: { icon: 'close', tone: 'danger' },
  refunding: { icon: 'arrow-undo-outline', tone: 'violet' },
  refunded: { icon: 'arrow-undo-outline', tone: 'violet' },
};
