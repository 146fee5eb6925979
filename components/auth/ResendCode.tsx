import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { sendSignInCode, type CodeRequest } from '../../stores/signInStore';
import { pushToast } from '../../stores/toastStore';
import { sizes } from '../../utils/theme';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

const RESEND_DELAY_SECONDS = 60;

/** A countdown that turns into the link that requests a new code. */
export function ResendCode({ email, sentAtMs }: CodeRequest): ReactElement {
  const { t } = useTranslation();
  // Reads the clock on each tick, because timers pause while the rider is in their mail app.
  const [nowMs, setNowMs] = useState(sentAtMs);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((nowMs - sentAtMs) / 1000);
  const canResend = remainingSeconds <= 0;
  const resend = useAction(
    async () => {
      await sendSignInCode(email);
      pushToast(t('auth.code.resent'));
    },
    { toastOnError: true },
  );

  useEffect(() => {
    if (canResend) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [canResend]);

  return (
    <View style={styles.slot}>
      {canResend ? (
        <TextLink label={t('auth.code.resend')} disabled={resend.isBusy} onPress={resend.run} />
      ) : (
        <Text variant="bodySmall" color="secondary" align="center">
          {t('auth.code.resendCountdown', { seconds: remainingSeconds })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
