import {test} from '../e2e/support/fixtures';
import {openLot} from '../e2e/support/lotActions';
import {openCamera} from '../e2e/support/photoActions';
import {captureWhenVisible} from './support/captureState';

test('crash screen', async ({page, device, facility}) => {
  await openLot(device, facility.owner, await facility.addLot());
  await page.evaluate(() => {
    window.preview.platform.camera.CameraView = () => {
      throw new Error('Simulated render failure');
    };
  });
  await openCamera(page);
  await captureWhenVisible(page, 'Something went wrong', 'app/crash');
  // React logs the error that the boundary caught.
  device.consoleProblems.length = 0;
});
