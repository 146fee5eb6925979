import type { ReactElement } from 'react';

import type { Action } from './action';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { TextLink } from './TextLink';
import { useIsLargeText } from './useIsLargeText';

export type TitleBarActionProps = Action & { icon: IconName };

/** With large text it shows only its icon, because the label would crowd out the title. */
export function TitleBarAction(props: TitleBarActionProps): ReactElement {
  const Control = useIsLargeText() ? IconButton : TextLink;
  return <Control {...props} color="inverse" />;
}
