import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { canReadHistory } from '../../domain/historyAccess';
import type { Card } from '../../domain/schemas/cards';
import { useResource } from '../../hooks/useResource';
import type { Resource } from '../../stores/resource/createResource';
import { hasErrorCode } from '../../utils/apiError';
import { ResourceView } from '../shell/ResourceView';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { AccessRequest } from './AccessRequest';

interface CardHistoryProps<Entry> {
  card: Card;
  /** The accessible name of the list. */
  label: string;
  resource: Resource<Entry[]>;
  emptyState: ReactElement;
  getRowProps: (entry: Entry) => ComponentProps<typeof ListRow>;
}

/** A list from the card system that only the holder and approved accounts may read. */
export function CardHistory<Entry>(props: CardHistoryProps<Entry>): ReactElement {
  const { card } = props;
  return canReadHistory(card.role) ? <HistoryList {...props} /> : <AccessRequest card={card} />;
}

function HistoryList<Entry>({
  card,
  label,
  resource,
  emptyState,
  getRowProps,
}: CardHistoryProps<Entry>): ReactElement {
  const history = useResource(resource);
  // The holder may have revoked the approval since `card` was loaded.
  if (hasErrorCode(history.error, 'approval_required')) return <AccessRequest card={card} />;

  return (
    <ResourceView resource={history}>
      {(entries) =>
        entries.length === 0 ? (
          emptyState
        ) : (
          <Panel variant="list" role="list" aria-label={label}>
            {entries.map((entry, index) => (
              <View key={index} accessible role="listitem">
                <ListRow {...getRowProps(entry)} />
              </View>
            ))}
          </Panel>
        )
      }
    </ResourceView>
  );
}
