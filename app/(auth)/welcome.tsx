import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PasskeySignIn } from '../../components/auth/PasskeySignIn';
import { WelcomeSteps } from '../../components/auth/WelcomeSteps';
import { Logo } from '../../components/brand/Logo';
import { Button } from '../../components/ui/Button';
import { Entrance } from '../../components/ui/Entrance';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { space } from '../../utils/theme';

export default function WelcomeRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <Entrance style={styles.introduction}>
        <Logo size={88} />
        <Text role="heading" aria-level={1} variant="display" color="primary" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text variant="heading" color="heading" align="center">
          {t('common.tagline')}
        </Text>
        <WelcomeSteps />
      </Entrance>
      <View style={styles.actions}>
        <Button
          size="large"
          icon="mail-outline"
          label={t('auth.welcome.emailAction')}
          onPress={() => router.navigate('/sign-in')}
        />
        <PasskeySignIn size="large" />
        <Text variant="caption" color="label" align="center">
          {t('auth.welcome.reassurance')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.lg,
  },
  name: { marginTop: space.md },
  actions: { gap: space.md },
});
