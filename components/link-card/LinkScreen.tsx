import type { ReactElement, ReactNode } from 'react';

import type { OperatorConfig } from '../../domain/schemas/config';
import { useResource } from '../../hooks/useResource';
import { overviewResource } from '../../stores/overviewStore';
import { goBackOrHome } from '../../utils/goBackOrHome';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ResourceView } from '../shell/ResourceView';
import { Screen } from '../ui/Screen';

interface LinkScreenProps {
  title: string;
  children: (config: OperatorConfig) => ReactNode;
}

/** The frame of each linking method, all of which need the operator's configuration. */
export function LinkScreen({ title, children }: LinkScreenProps): ReactElement {
  const overview = useResource(overviewResource);
  return (
    <Screen title={title} onBack={goBackOrHome}>
      <ResourceView resource={overview}>
        {({ config }) => (
          <>
            <OfflineBanner />
            {children(config)}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
