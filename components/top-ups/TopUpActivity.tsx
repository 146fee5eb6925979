import type { ReactElement } from 'react';

import type { TopUp } from '../../domain/schemas/topUps';
import { Panel } from '../ui/Panel';
import { NoTopUps } from './NoTopUps';
import { TopUpRow } from './TopUpRow';

interface TopUpActivityProps {
  topUps: TopUp[];
  showCard?: boolean;
}

export function TopUpActivity({ topUps, showCard }: TopUpActivityProps): ReactElement {
  if (topUps.length === 0) return <NoTopUps />;
  return (
    <Panel variant="list">
      {topUps.map((topUp) => (
        <TopUpRow key={topUp.id} topUp={topUp} showCard={showCard} />
      ))}
    </Panel>
  );
}
