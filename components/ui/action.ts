import type { IconName } from './Icon';

/** A labelled action that a container renders as its button or link. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}
