import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQrScan } from '../../hooks/useQrScan';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import type { CameraReaderProps } from './cameraReaderProps';
import { TypeInsteadLink } from './TypeInsteadLink';
import { Viewfinder } from './Viewfinder';

export function QrScanner({ config, onMountError }: CameraReaderProps): ReactElement {
  const { t } = useTranslation();
  const { isBusy, errorMessage, handleCode, reset } = useQrScan(config);
  return (
    <>
      <Viewfinder
        guide="square"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => handleCode(data)}
        onMountError={onMountError}
      />
      {errorMessage ? (
        <Banner
          kind="error"
          message={errorMessage}
          action={{ label: t('common.retry'), onPress: reset }}
        />
      ) : (
        <Text color="label" align="center">
          {t(isBusy ? 'linkCard.checking' : 'linkCard.qr.instruction')}
        </Text>
      )}
      <TypeInsteadLink />
    </>
  );
}
