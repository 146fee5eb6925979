import type { CameraCapturedPicture, CameraView } from 'expo-camera';

const RETRY_DELAY_MS = 200;
const MAX_ATTEMPTS = 15;

/** Retries while the camera is not ready: a browser reports it ready before its first frame. */
export async function takePicture(camera: CameraView): Promise<CameraCapturedPicture> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await camera.takePictureAsync();
    } catch (error) {
      const isNotReady =
        error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';
      if (!isNotReady || attempt === MAX_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
