import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthFrame } from '../../components/auth/AuthFrame';
import { CodeForm } from '../../components/auth/CodeForm';
import { ResendCode } from '../../components/auth/ResendCode';
import { IconCircle } from '../../components/ui/IconCircle';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { useSignInStore } from '../../stores/signInStore';

export default function SignInCodeRoute(): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useSignInStore((state) => state.codeRequest);
  if (!codeRequest) return <Redirect href="/sign-in" />;

  return (
    <AuthFrame
      backPath="/sign-in"
      icon={<IconCircle icon="shield-checkmark" variant="solid" size={64} />}
      title={t('auth.code.title')}
      subtitle={
        <>
          {`${t('auth.code.subtitle')}\n`}
          <Text color="link" weight="semibold">
            {codeRequest.email}
          </Text>
        </>
      }
    >
      {/* The key empties the form and restarts the countdown for each new code. */}
      <Panel key={codeRequest.sentAtMs}>
        <CodeForm email={codeRequest.email} />
        <ResendCode {...codeRequest} />
      </Panel>
      <Text variant="caption" color="label" align="center">
        {t('auth.code.help')}
      </Text>
    </AuthFrame>
  );
}
