import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonRows } from '../ui/SkeletonRows';
import { LinkScreen } from './LinkScreen';

// Keeps the camera and the QR decoder out of the app's first load.
const CameraLinking = lazy(async () => ({
  default: (await import('./CameraLinking')).CameraLinking,
}));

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
