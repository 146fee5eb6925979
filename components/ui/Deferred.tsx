import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** For content below the fold: mounts it in an interruptible render after the first paint. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
