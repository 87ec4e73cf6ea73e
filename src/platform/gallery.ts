import {launchImageLibrary} from 'react-native-image-picker';
import type {Gallery} from '../types/platform';

const MAX_EDGE_PIXELS = 1600;

export const gallery: Gallery = {
  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_EDGE_PIXELS,
      maxHeight: MAX_EDGE_PIXELS,
      quality: 0.8,
      // Makes iOS convert HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(
        `Image picker failed with errorCode=${response.errorCode}: ${response.errorMessage}`,
      );
    }
    // The pickers of older Android versions ignore `selectionLimit`.
    return (response.assets ?? [])
      .flatMap(asset => asset.uri ?? [])
      .slice(0, maxCount);
  },
};
