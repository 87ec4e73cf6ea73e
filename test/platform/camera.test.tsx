import {renderAsync} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  getDefaultCameraDevice,
  Camera as NativeCamera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {camera} from '../../src/platform/camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {FHD_4_3: {width: 1440, height: 1920}},
  VisionCamera: {requestCameraPermission: jest.fn()},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

async function renderCameraView(cameraDevice) {
  const ref = createRef();
  const onError = jest.fn();
  const capturePhotoToFile = jest.fn(async () => ({filePath: '/caches/a.jpg'}));
  getDefaultCameraDevice.mockResolvedValue(cameraDevice);
  usePhotoOutput.mockReturnValue({capturePhotoToFile});
  await renderAsync(
    <camera.CameraView ref={ref} isActive isFlashOn onError={onError} />,
  );
  return {ref, onError, capturePhotoToFile};
}

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'undetermined'],
])('reports the permission %s as %s', async (nativeStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await camera.getPermissionStatus()).toBe(expectedStatus);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('reports the prompt result %s as %s', async (isGranted, expectedStatus) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await camera.requestPermission()).toBe(expectedStatus);
});

test('captures a reduced JPEG', async () => {
  await renderCameraView({});

  expect(usePhotoOutput.mock.lastCall[0]).toMatchObject({
    containerFormat: 'jpeg',
    targetResolution: {width: 1440, height: 1920},
  });
});

test('returns a file URI for the captured photo', async () => {
  const {ref} = await renderCameraView({});

  expect(await ref.current.capturePhoto()).toBe('file:///caches/a.jpg');
});

test.each([
  [true, 'on'],
  [false, 'off'],
])(
  'with hasFlash=%s captures with the flash %s',
  async (hasFlash, flashMode) => {
    const {ref, capturePhotoToFile} = await renderCameraView({hasFlash});

    await ref.current.capturePhoto();

    expect(capturePhotoToFile).toHaveBeenCalledWith({flashMode}, {});
  },
);

test('reports a device without a back camera', async () => {
  const {onError} = await renderCameraView(undefined);

  expect(onError.mock.lastCall[0].message).toContain('no camera');
});

test('reports an error of the camera session', async () => {
  const error = new Error('Camera is in use');
  const {onError} = await renderCameraView({});

  NativeCamera.mock.lastCall[0].onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});
