import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const SPACE_ACTIVATED_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web handles the space key for buttons only; WAI-ARIA requires it for these roles too. */
export function getSpaceKeyProps(role: Role, onPress?: () => void): object {
  if (!SPACE_ACTIVATED_ROLES.includes(role)) return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.();
    },
  };
}
