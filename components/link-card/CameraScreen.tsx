import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonRows } from '../ui/SkeletonRows';
import { LinkScreen } from './LinkScreen';
import { prepareQrDecoder } from './qrDecoder';

// Keeps the camera and the QR decoder out of the app's first load.
const CameraLinking = lazy(async () => {
  const [cameraModule] = await Promise.all([import('./CameraLinking'), prepareQrDecoder()]);
  return { default: cameraModule.CameraLinking };
});

export function CameraScreen({ method }: { method: 'qr' | 'photo' }): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkScreen title={t(`linkCard.method.${method}.title`)}>
      {(config) => (
        <Suspense fallback={<SkeletonRows />}>
          <CameraLinking method={method} config={config} />
        </Suspense>
      )}
    </LinkScreen>
  );
}
