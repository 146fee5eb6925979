import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_LENGTH } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { signInWithCode } from '../../stores/signInStore';
import { hasErrorCode } from '../../utils/apiError';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { CodeInput } from './CodeInput';

/** The last digit submits. A refused code is cleared; after any other failure it can be resent. */
export function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useAction(async (completeCode: string) => {
    try {
      await signInWithCode(email, completeCode);
    } catch (error) {
      if (hasErrorCode(error, 'code_invalid')) setCode('');
      throw error;
    }
  });

  function handleChange(digits: string): void {
    if (verification.isBusy || digits === code) return;
    setCode(digits);
    verification.resetError();
    if (digits.length === SIGN_IN_CODE_LENGTH) void verification.run(digits);
  }

  return (
    <>
      <Text variant="label" color={verification.isBusy ? 'primary' : 'label'} align="center">
        {verification.isBusy ? t('auth.code.verifying') : t('auth.code.label')}
      </Text>
      <CodeInput
        label={t('auth.code.label')}
        value={code}
        busy={verification.isBusy}
        onChange={handleChange}
      />
      {verification.errorMessage && <FieldError message={verification.errorMessage} />}
      {verification.errorMessage && code !== '' && (
        <Button icon="refresh" label={t('common.retry')} onPress={() => verification.run(code)} />
      )}
    </>
  );
}
