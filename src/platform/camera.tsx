import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  CommonResolutions,
  getDefaultCameraDevice,
  Camera as NativeCamera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type {CameraDevice} from 'react-native-vision-camera';
import type {Camera, CameraViewProps} from '../types/platform';
import {convertPathToUri} from './filePaths';

const PERMISSION_STATUSES = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
} as const;

async function getBackCamera(): Promise<CameraDevice> {
  const cameraDevice = await getDefaultCameraDevice('back');
  if (!cameraDevice) {
    throw new Error('The device has no camera with position=back');
  }
  return cameraDevice;
}

function CameraView({ref, isActive, isFlashOn, onError}: CameraViewProps) {
  const [cameraDevice, setCameraDevice] = useState<CameraDevice>();
  const reportError = useEffectEvent(onError);
  // The defaults are 12 megapixels and, on iOS, HEIC.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
    quality: 0.8,
  });

  // With `device="back"`, the library throws during render until its device list has loaded.
  useEffect(() => {
    getBackCamera().then(setCameraDevice, error => reportError(error));
  }, []);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const flashMode = isFlashOn && cameraDevice?.hasFlash ? 'on' : 'off';
      const {filePath} = await photoOutput.capturePhotoToFile({flashMode}, {});
      return convertPathToUri(filePath);
    },
  }));

  return cameraDevice ? (
    <NativeCamera
      style={StyleSheet.absoluteFill}
      device={cameraDevice}
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      onError={onError}
    />
  ) : null;
}

export const camera: Camera = {
  CameraView,
  async getPermissionStatus() {
    return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
  },
  async requestPermission() {
    const isGranted = await VisionCamera.requestCameraPermission();
    return isGranted ? 'granted' : 'denied';
  },
};
