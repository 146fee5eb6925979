import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, space } from '../../utils/theme';
import { Entrance } from '../ui/Entrance';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface AuthFrameProps {
  backPath: '/welcome' | '/sign-in';
  icon: ReactNode;
  title: string;
  subtitle: ReactNode;
  children: ReactNode;
}

/** The layout of the sign-in forms: a back arrow over a centred column. */
export function AuthFrame({
  backPath,
  icon,
  title,
  subtitle,
  children,
}: AuthFrameProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={() => router.dismissTo(backPath)}
        style={styles.back}
      />
      <Entrance style={styles.column}>
        <View style={styles.heading}>
          {icon}
          <Text role="heading" aria-level={1} variant="title" color="heading" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center" style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
        {children}
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', margin: -space.sm },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    paddingBottom: sizes.touchTarget,
  },
  heading: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  subtitle: { alignSelf: 'stretch' },
});
