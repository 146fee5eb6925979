import type { ReactElement } from 'react';

import { CameraScreen } from '../../components/link-card/CameraScreen';

export default function LinkByQrRoute(): ReactElement {
  return <CameraScreen method="qr" />;
}
