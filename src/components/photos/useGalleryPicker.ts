import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useToast} from '../../context/ToastContext';

const MAX_SELECTION_COUNT = 10;

/** Returns a function that opens the gallery. `onPicked` is not called after a cancel. */
export function useGalleryPicker(onPicked: (uris: string[]) => void) {
  const {t} = useTranslation('photos');
  const {gallery} = usePlatform();
  const showToast = useToast();

  return async function openGallery(): Promise<void> {
    try {
      const uris = await gallery.pickPhotos(MAX_SELECTION_COUNT);
      if (uris.length > 0) {
        onPicked(uris);
      }
    } catch {
      showToast(t('galleryFailed'), {isError: true});
    }
  };
}
