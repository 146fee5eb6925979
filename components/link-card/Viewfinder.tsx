import { CameraView, type CameraViewProps } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, space, textColors } from '../../utils/theme';
import { IconButton } from '../ui/IconButton';

/** Width over height of an ISO/IEC 7810 ID-1 card. */
const CARD_ASPECT_RATIO = 85.6 / 53.98;

interface ViewfinderProps extends CameraViewProps {
  guide: 'card' | 'square';
  cameraRef?: Ref<CameraView>;
}

/** The camera preview with a framing guide and a torch button. */
export function Viewfinder({ guide, cameraRef, ...cameraProps }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.frame}>
      {isFocused && (
        <CameraView
          {...cameraProps}
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.guide, styles[guide]]} />
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={t(isTorchOn ? 'linkCard.camera.torchOff' : 'linkCard.camera.torchOn')}
        color="inverse"
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: textColors.default,
  },
  guide: {
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.lg,
    // The spread dims everything outside the guide.
    boxShadow: `0 0 0 ${sizes.column}px ${colors.scrim}`,
  },
  card: { width: '88%', aspectRatio: CARD_ASPECT_RATIO },
  square: { width: '62%', aspectRatio: 1 },
  torch: { position: 'absolute', right: space.sm, bottom: space.sm, backgroundColor: colors.scrim },
});
