import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { signInWithPasskey } from '../../stores/signInStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function PasskeySignIn({ size }: { size?: 'large' }): ReactElement {
  const { t } = useTranslation();
  const { run, isBusy, errorMessage } = useAction(signInWithPasskey);

  return (
    <>
      <Button
        variant="outline"
        size={size}
        icon="finger-print"
        label={errorMessage ? t('auth.passkey.retry') : t('auth.passkey.action')}
        busy={isBusy}
        onPress={run}
      />
      {errorMessage && <Banner kind="error" message={errorMessage} />}
    </>
  );
}
