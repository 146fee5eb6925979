import type { Tone } from '../../utils/theme';
import type { IconName } from './Icon';

export type MessageKind = 'info' | 'success' | 'warning' | 'error';

export const MESSAGE_APPEARANCES: Record<MessageKind, { icon: IconName; tone: Tone }> = {
  info: { icon: 'information-circle', tone: 'primary' },
  success: { icon: 'checkmark-circle', tone: 'success' },
  warning: { icon: 'warning', tone: 'warning' },
  error: { icon: 'alert-circle', tone: 'danger' },
};
