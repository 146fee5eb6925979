import type { Role } from 'react-native';

/** iOS and Android activate every focused control with the space key, so no props are needed. */
export function getSpaceKeyProps(_role: Role, _onPress?: () => void): object {
  return {};
}
