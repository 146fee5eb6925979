import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperatorConfig } from '../../domain/schemas/config';
import { onForeground } from '../../utils/onForeground';
import { Banner } from '../ui/Banner';
import { SkeletonRows } from '../ui/SkeletonRows';
import { CardNumberForm } from './CardNumberForm';
import { PhotoCapture } from './PhotoCapture';
import { QrScanner } from './QrScanner';

const READERS = { qr: QrScanner, photo: PhotoCapture };

interface CameraLinkingProps {
  method: keyof typeof READERS;
  config: OperatorConfig;
}

/** Asks for the camera, then reads a card with it. Without it, falls back to manual entry. */
export function CameraLinking({ method, config }: CameraLinkingProps): ReactElement {
  const { t } = useTranslation();
  const [permission, requestPermission, reloadPermission] = useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);

  // The rider may have granted the permission in the system settings.
  useEffect(() => onForeground(reloadPermission), [reloadPermission]);

  if (!permission) return <SkeletonRows />;
  if (permission.granted && !hasMountError) {
    const Reader = READERS[method];
    return <Reader config={config} onMountError={() => setHasMountError(true)} />;
  }

  const permissionAction = permission.canAskAgain
    ? { label: t('linkCard.camera.allow'), onPress: requestPermission }
    : { label: t('linkCard.camera.openSettings'), onPress: openSettings };
  const retryAction = { label: t('common.retry'), onPress: () => setHasMountError(false) };
  const cause = permission.granted ? 'failed' : 'denied';
  return (
    <>
      <Banner
        kind="warning"
        icon="camera-outline"
        title={t(`linkCard.camera.${cause}Title`)}
        message={t(`linkCard.camera.${cause}Message`)}
        action={permission.granted ? retryAction : permissionAction}
      />
      <CardNumberForm format={config} />
    </>
  );
}
