import type { ReactElement } from 'react';

import { CameraScreen } from '../../components/link-card/CameraScreen';

export default function LinkByPhotoRoute(): ReactElement {
  return <CameraScreen method="photo" />;
}
