import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthFrame } from '../../components/auth/AuthFrame';
import { PasskeySignIn } from '../../components/auth/PasskeySignIn';
import { Logo } from '../../components/brand/Logo';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { Panel } from '../../components/ui/Panel';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useAction } from '../../hooks/useAction';
import { sendSignInCode } from '../../stores/signInStore';
import { hasErrorCode } from '../../utils/apiError';

export default function SignInRoute(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const submission = useAction(async () => {
    await sendSignInCode(email);
    router.navigate('/sign-in-code');
  });
  const isEmailInvalid = hasErrorCode(submission.error, 'email_invalid');
  const requestError = isEmailInvalid ? undefined : submission.errorMessage;

  function handleChangeText(text: string): void {
    setEmail(text);
    submission.resetError();
  }

  return (
    <AuthFrame
      backPath="/welcome"
      icon={<Logo size={64} />}
      title={t('auth.email.title')}
      subtitle={t('auth.email.subtitle')}
    >
      <Panel>
        <TextField
          label={t('auth.email.label')}
          icon="mail-outline"
          placeholder={t('auth.email.placeholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          value={email}
          error={isEmailInvalid ? submission.errorMessage : null}
          onChangeText={handleChangeText}
          onSubmitEditing={() => submission.run()}
        />
        {requestError && <FieldError message={requestError} />}
        <Button
          icon={requestError ? 'refresh' : 'arrow-forward'}
          label={requestError ? t('common.retry') : t('auth.email.submit')}
          busy={submission.isBusy}
          onPress={submission.run}
        />
      </Panel>
      <Text variant="bodySmall" color="secondary" align="center">
        {t('auth.email.divider')}
      </Text>
      <PasskeySignIn />
    </AuthFrame>
  );
}
