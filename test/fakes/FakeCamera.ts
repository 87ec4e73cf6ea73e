import {useImperativeHandle} from 'react';
import type {Camera, CameraViewProps} from '../../src/types/platform';
import {FakePermission} from './FakePermission';
import {SAMPLE_PHOTO_URI} from './samplePhoto';

export class FakeCamera extends FakePermission implements Camera {
  /** The props of the viewfinder's latest render. */
  viewProps: CameraViewProps | null = null;
  readonly CameraView = createCameraView(this);

  async capturePhoto(): Promise<string> {
    return SAMPLE_PHOTO_URI;
  }
}

function createCameraView(camera: FakeCamera): Camera['CameraView'] {
  return function FakeCameraView(props) {
    camera.viewProps = props;
    useImperativeHandle(props.ref, () => camera);
    return null;
  };
}
