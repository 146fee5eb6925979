import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNfcAvailability } from '../../hooks/useNfcAvailability';
import { NfcOffBanner } from '../nfc/NfcOffBanner';
import { Panel } from '../ui/Panel';
import { RadioRow } from '../ui/RadioRow';
import { SectionHeading } from '../ui/SectionHeading';
import type { StepProps } from './stepProps';
import { StepScreen } from './StepScreen';

const ONLINE_OPTION = { channel: 'online', icon: 'bus-outline', tone: 'primary' } as const;
const NFC_OPTION = { channel: 'nfc', icon: 'radio-outline', tone: 'success' } as const;

export function ChannelStep(props: StepProps): ReactElement {
  const { card, draft, onChange } = props;
  const { t } = useTranslation();
  const nfc = useNfcAvailability();
  const isNfcOffered = nfc.isOffered && card.isPhysical;
  const options = isNfcOffered ? [ONLINE_OPTION, NFC_OPTION] : [ONLINE_OPTION];
  const selectedChannel = isNfcOffered ? draft.channel : 'online';
  const isReaderOff = selectedChannel === 'nfc' && !nfc.isEnabled;

  return (
    <StepScreen
      {...props}
      step="channel"
      action={{
        label: t('common.continue'),
        disabled: isReaderOff,
        onPress: () => onChange({ step: 'review', channel: selectedChannel }),
      }}
    >
      <SectionHeading title={t('purchase.channel.heading')} />
      <Panel variant="ruled" role="radiogroup" aria-label={t('purchase.channel.heading')}>
        {options.map(({ channel, icon, tone }) => (
          <RadioRow
            key={channel}
            icon={icon}
            tone={tone}
            title={t(`topUps.channel.${channel}`)}
            subtitle={t(`purchase.channel.${channel}.hint`)}
            selected={channel === selectedChannel}
            onPress={() => onChange({ channel })}
          />
        ))}
      </Panel>
      {isReaderOff && <NfcOffBanner />}
    </StepScreen>
  );
}
