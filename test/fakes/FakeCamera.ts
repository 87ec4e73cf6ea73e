import {useImperativeHandle} from 'react';
import type {Camera, CameraViewProps} from '../../src/types/platform';
import {FakePermission} from './FakePermission';
import {SAMPLE_PHOTO_URI} from './samplePhoto';

function FakeCameraView({ref}: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => SAMPLE_PHOTO_URI,
  }));
  return null;
}

export class FakeCamera extends FakePermission implements Camera {
  readonly CameraView = FakeCameraView;
}
