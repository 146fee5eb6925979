import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasskeyRow } from '../../components/account/PasskeyRow';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FieldError } from '../../components/ui/FieldError';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResource } from '../../hooks/useResource';
import { addPasskey, passkeysResource } from '../../stores/passkeysStore';
import { pushToast } from '../../stores/toastStore';
import { goBackOrHome } from '../../utils/goBackOrHome';

export default function PasskeysRoute(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const passkeys = useResource(passkeysResource);
  const add = useAction(async () => {
    await addPasskey();
    pushToast(t('account.passkeys.added'));
  });

  return (
    <Screen
      title={t('account.passkeys.title')}
      onBack={goBackOrHome}
      footer={
        <>
          {add.errorMessage && <FieldError message={add.errorMessage} />}
          <Button
            icon="add"
            label={t('account.passkeys.add')}
            busy={add.isBusy}
            disabled={isOffline}
            onPress={add.run}
          />
        </>
      }
    >
      {passkeys.data && <OfflineBanner />}
      <ResourceView resource={passkeys}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon="key-outline"
              title={t('account.passkeys.emptyTitle')}
              message={t('account.passkeys.emptyHint')}
            />
          ) : (
            <Panel variant="ruled">
              {data.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </Panel>
          )
        }
      </ResourceView>
      <Text variant="bodySmall" color="label" align="center">
        {t('account.passkeys.note')}
      </Text>
    </Screen>
  );
}
