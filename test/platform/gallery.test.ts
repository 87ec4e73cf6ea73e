import {launchImageLibrary} from 'react-native-image-picker';
import {gallery} from '../../src/platform/gallery';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test('limits both edges, without which the library does not resize', async () => {
  launchImageLibrary.mockResolvedValue({assets: []});

  await gallery.pickPhotos(1);

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('returns the URIs of at most maxCount photos', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///a.jpg'}, {uri: 'file:///b.jpg'}],
  });

  expect(await gallery.pickPhotos(1)).toEqual(['file:///a.jpg']);
});

test('returns no URI after a cancel', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await gallery.pickPhotos(1)).toEqual([]);
});

test.each(['permission', 'others'])(
  'rejects on the errorCode %s',
  async errorCode => {
    launchImageLibrary.mockResolvedValue({errorCode});

    await expect(gallery.pickPhotos(1)).rejects.toThrow(errorCode);
  },
);
