import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { openNfcSettings } from '../../stores/nfcReaderStore';
import { Banner } from '../ui/Banner';

export function NfcOffBanner(): ReactElement {
  const { t } = useTranslation();
  const openSettings = useAction(openNfcSettings, { toastOnError: true });
  return (
    <Banner
      kind="warning"
      title={t('nfc.off.title')}
      message={t('nfc.off.message')}
      action={{ label: t('nfc.off.action'), onPress: openSettings.run }}
    />
  );
}
