import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBack } from '../../components/link-card/CardBack';
import { LinkScreen } from '../../components/link-card/LinkScreen';
import { TypeInsteadLink } from '../../components/link-card/TypeInsteadLink';
import { NfcTapPanel } from '../../components/nfc/NfcTapPanel';
import { useOpenLinkPreview } from '../../hooks/useOpenLinkPreview';
import { previewCardByNfc } from '../../stores/nfcTaps';

export default function LinkByNfcRoute(): ReactElement {
  const { t } = useTranslation();
  const openPreview = useOpenLinkPreview('replace');
  return (
    <LinkScreen title={t('linkCard.method.nfc.title')}>
      {(config) => (
        <>
          <CardBack digitCount={config.cardNumberLength} />
          <NfcTapPanel performTap={previewCardByNfc} onSuccess={openPreview} />
          <TypeInsteadLink />
        </>
      )}
    </LinkScreen>
  );
}
