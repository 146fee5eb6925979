import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AccountDeletionDialog } from '../../components/account/AccountDeletionDialog';
import { IdentityCard } from '../../components/account/IdentityCard';
import { LANGUAGE_NAMES, LanguageDialog } from '../../components/account/LanguageDialog';
import { ActionDialog } from '../../components/shell/ActionDialog';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResource } from '../../hooks/useResource';
import { getLanguage } from '../../locales/i18n';
import { shareAccountData } from '../../stores/accountStore';
import { overviewResource } from '../../stores/overviewStore';
import { signOut } from '../../stores/sessionStore';
import { colors, space } from '../../utils/theme';

export default function AccountRoute(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const overview = useResource(overviewResource);
  const download = useAction(shareAccountData, { toastOnError: true });
  const [openDialog, setOpenDialog] = useState<'language' | 'signOut' | 'deletion' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <Screen inTabs title={t('account.title')}>
      {overview.data && <OfflineBanner />}
      <ResourceView resource={overview} skeleton={<SkeletonRows rowCount={1} />}>
        {({ user }) => <IdentityCard user={user} />}
      </ResourceView>

      <SectionHeading title={t('account.section.payments')} />
      <Panel variant="ruled">
        <ListRow
          icon="card-outline"
          title={t('account.paymentMethods.title')}
          onPress={() => router.navigate('/settings/payment-methods')}
        />
        <ListRow
          icon="documents-outline"
          tone="success"
          title={t('statements.title')}
          onPress={() => router.navigate('/statements')}
        />
      </Panel>

      <SectionHeading title={t('account.section.settings')} />
      <Panel variant="ruled">
        <ListRow
          icon="language-outline"
          tone="accent"
          title={t('account.language.title')}
          value={LANGUAGE_NAMES[getLanguage()]}
          valueColor="muted"
          disabled={isOffline}
          onPress={() => setOpenDialog('language')}
        />
        <ListRow
          icon="key-outline"
          title={t('account.passkeys.title')}
          onPress={() => router.navigate('/settings/passkeys')}
        />
        <ListRow
          icon="help-circle-outline"
          tone="violet"
          title={t('account.help.title')}
          onPress={() => router.navigate('/settings/help')}
        />
      </Panel>

      <SectionHeading title={t('account.section.data')} />
      <Panel variant="ruled">
        <ListRow
          icon="download-outline"
          title={t('account.download.title')}
          trailing={
            download.isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : null
          }
          disabled={isOffline}
          onPress={download.run}
        />
        <ListRow
          destructive
          icon="trash-outline"
          title={t('account.deletion.action')}
          disabled={isOffline}
          onPress={() => setOpenDialog('deletion')}
        />
      </Panel>

      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={() => setOpenDialog('signOut')}
        style={styles.signOut}
      />
      <Text
        variant="caption"
        color="label"
        align="center"
      >{`${t('common.appName')} ${Constants.expoConfig?.version ?? ''}`}</Text>

      {openDialog === 'language' && <LanguageDialog onClose={closeDialog} />}
      {openDialog === 'deletion' && <AccountDeletionDialog onClose={closeDialog} />}
      {openDialog === 'signOut' && (
        <ActionDialog
          destructive
          icon="log-out-outline"
          title={t('account.signOut.title')}
          message={t('account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          successMessage={t('account.signOut.done')}
          perform={signOut}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: space.md },
});
