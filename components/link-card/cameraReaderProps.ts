import type { OperatorConfig } from '../../domain/schemas/config';

export interface CameraReaderProps {
  config: OperatorConfig;
  onMountError: () => void;
}
