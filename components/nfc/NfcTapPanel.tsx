import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNfcAvailability } from '../../hooks/useNfcAvailability';
import { useNfcTap, type NfcTapHandlers } from '../../hooks/useNfcTap';
import type { NfcProblem } from '../../utils/nfcProblem';
import { space } from '../../utils/theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Panel } from '../ui/Panel';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { ContactlessGlyph } from './ContactlessGlyph';
import { NfcOffBanner } from './NfcOffBanner';

interface NfcTapPanelProps extends NfcTapHandlers {
  /** A problem that an earlier tap left behind, shown until a new tap reports its own. */
  storedProblem?: NfcProblem;
}

/** "Hold your card to the phone", or why this phone cannot read one now. */
export function NfcTapPanel(props: NfcTapPanelProps): ReactElement {
  const { t } = useTranslation();
  const { isKnown, isOffered, isEnabled } = useNfcAvailability();
  if (!isKnown) return <SkeletonRows rowCount={2} />;
  if (!isOffered) {
    return (
      <EmptyState
        icon="radio-outline"
        tone="neutral"
        title={t('nfc.unavailable.title')}
        message={t('nfc.unavailable.message')}
      />
    );
  }
  return isEnabled ? <TapPrompt {...props} /> : <NfcOffBanner />;
}

function TapPrompt({ storedProblem, ...handlers }: NfcTapPanelProps): ReactElement {
  const { t } = useTranslation();
  const { phase, problem, errorMessage, restart } = useNfcTap(handlers);
  const shownProblem = problem ?? storedProblem;
  const title = shownProblem ? t(`nfc.problem.${shownProblem}.title`) : t('nfc.prompt');
  const message = shownProblem ? t(`nfc.problem.${shownProblem}.message`) : t('nfc.hint');
  useAnnouncement(phase === 'connected' ? t('nfc.connected') : `${title}. ${message}`);

  return (
    <>
      {errorMessage && <Banner kind="error" message={errorMessage} />}
      <Panel style={styles.panel}>
        <ContactlessGlyph isActive={phase !== 'stopped'} />
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color="secondary" align="center">
          {message}
        </Text>
        {phase === 'stopped' ? (
          <Button
            label={t('nfc.tapAgain')}
            icon="refresh"
            onPress={restart}
            style={styles.button}
          />
        ) : (
          <StatusPill
            live
            label={t(`nfc.${phase}`)}
            tone={phase === 'waiting' ? 'primary' : 'success'}
            style={styles.status}
          />
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  button: { alignSelf: 'stretch', marginTop: space.sm },
  status: { alignSelf: 'center', marginTop: space.sm },
});
