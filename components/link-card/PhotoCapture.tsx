import type { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useIsOffline';
import { readCardPhoto } from '../../stores/linkCardStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import type { CameraReaderProps } from './cameraReaderProps';
import { CardNumberForm } from './CardNumberForm';
import { takePicture } from './takePicture';
import { TypeInsteadLink } from './TypeInsteadLink';
import { Viewfinder } from './Viewfinder';

export function PhotoCapture({ config, onMountError }: CameraReaderProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [photoNumber, setPhotoNumber] = useState<string | null>(null);
  useAnnouncement(photoNumber && t('linkCard.photo.confirmTitle'));

  const capture = useAction(async () => {
    if (!cameraRef.current) return;
    const photo = await takePicture(cameraRef.current);
    setPhotoNumber(await readCardPhoto(photo));
    setIsCameraReady(false);
  });

  if (photoNumber !== null) {
    return (
      <>
        <Banner
          title={t('linkCard.photo.confirmTitle')}
          message={t('linkCard.photo.confirmMessage')}
        />
        <CardNumberForm format={config} photoNumber={photoNumber} />
        <TextLink
          label={t('linkCard.photo.retake')}
          icon="camera-outline"
          onPress={() => setPhotoNumber(null)}
        />
      </>
    );
  }
  return (
    <>
      <Viewfinder
        guide="card"
        cameraRef={cameraRef}
        onCameraReady={() => setIsCameraReady(true)}
        onMountError={onMountError}
      />
      {capture.errorMessage ? (
        <Banner kind="error" message={capture.errorMessage} />
      ) : (
        <Text color="label" align="center">
          {t('linkCard.photo.instruction')}
        </Text>
      )}
      <Button
        label={t(capture.isBusy ? 'linkCard.photo.reading' : 'linkCard.photo.capture')}
        icon="camera-outline"
        size="large"
        busy={capture.isBusy}
        disabled={!isCameraReady || isOffline}
        onPress={capture.run}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('linkCard.photo.privacy')}
      </Text>
      <TypeInsteadLink />
    </>
  );
}
