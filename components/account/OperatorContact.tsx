import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResource } from '../../hooks/useResource';
import { overviewResource } from '../../stores/overviewStore';
import { pushToast } from '../../stores/toastStore';
import { ResourceView } from '../shell/ResourceView';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SkeletonRows } from '../ui/SkeletonRows';

export function OperatorContact(): ReactElement {
  const { t } = useTranslation();
  const overview = useResource(overviewResource);

  function openContactUrl(url: string): void {
    openURL(url).catch(() => pushToast(t('account.help.noApp'), 'error'));
  }

  return (
    <ResourceView resource={overview} skeleton={<SkeletonRows rowCount={2} />}>
      {({ config: { contact } }) => (
        <Panel variant="ruled">
          <ListRow
            icon="call-outline"
            tone="success"
            title={t('account.help.call', { name: contact.name })}
            subtitle={contact.phone}
            onPress={() => openContactUrl(`tel:${contact.phone.replace(/[^+\d]/g, '')}`)}
          />
          <ListRow
            icon="mail-outline"
            title={t('account.help.email')}
            subtitle={contact.email}
            onPress={() => openContactUrl(`mailto:${contact.email}`)}
          />
        </Panel>
      )}
    </ResourceView>
  );
}
