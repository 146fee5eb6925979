import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { discardCachedResources } from '../../stores/sessionStore';
import { space } from '../../utils/theme';
import { ErrorState } from '../ui/ErrorState';
import { Wash } from '../ui/Wash';
import { AppColumn } from './AppColumn';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  async function handleRetry(): Promise<void> {
    // A cached reply that caused the crash would cause it again on every start.
    await discardCachedResources();
    // React remembers the failed download of a lazy component until the page reloads.
    if (Platform.OS === 'web') location.reload();
    else await retry();
  }

  return (
    <AppColumn>
      <Wash />
      <View style={styles.content}>
        <ErrorState
          title={t('common.crash.title')}
          message={t('common.crash.hint')}
          onRetry={handleRetry}
        />
      </View>
    </AppColumn>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', padding: space.lg },
});
