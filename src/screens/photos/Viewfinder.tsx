import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, TouchTarget} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {useToast} from '../../context/ToastContext';
import {makeStyles, RADII} from '../../theme';
import type {CameraHandle} from '../../types/platform';

interface ViewfinderProps {
  isFlashOn: boolean;
  onToggleFlash(): void;
  onCaptured(uri: string): void;
  onOpenGallery(): void;
  onError(): void;
}

export function Viewfinder({
  isFlashOn,
  onToggleFlash,
  onCaptured,
  onOpenGallery,
  onError,
}: ViewfinderProps) {
  const {t} = useTranslation('photos');
  const styles = useStyles();
  const showToast = useToast();
  const {camera, device} = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const capture = useMutation({
    mutationFn: (handle: CameraHandle) => handle.capturePhoto(),
    onSuccess: uri => onCaptured(uri),
    onError: () => showToast(t('camera.captureFailed'), {isError: true}),
  });

  useEffect(() => device.subscribeToForeground(setIsForeground), [device]);

  return (
    <>
      <View style={styles.stage}>
        <View style={styles.frame}>
          <camera.CameraView
            ref={cameraRef}
            isActive={isFocused && isForeground}
            isFlashOn={isFlashOn}
            onError={onError}
          />
        </View>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="image-multiple-outline"
          color="fixedWhite"
          label={t('sources.gallery')}
          onPress={onOpenGallery}
        />
        <TouchTarget
          aria-label={t('camera.capture')}
          disabled={capture.isPending}
          onPress={() => cameraRef.current && capture.mutate(cameraRef.current)}
          style={styles.shutter}>
          <View style={styles.shutterCenter} />
        </TouchTarget>
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off'}
          color="fixedWhite"
          label={t(isFlashOn ? 'camera.turnFlashOff' : 'camera.turnFlashOn')}
          onPress={onToggleFlash}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  stage: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
  // The proportions of the photo, so that the viewfinder shows what is captured.
  frame: {width: '100%', aspectRatio: 3 / 4},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.lg,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: colors.fixedWhite,
  },
  shutterCenter: {
    flex: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.fixedWhite,
  },
}));
