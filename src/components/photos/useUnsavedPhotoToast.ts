import {useTranslation} from 'react-i18next';
import {useToast} from '../../context/ToastContext';

/** Returns a function that reports the `failedCount` of `addPhotos`, unless it is 0. */
export function useUnsavedPhotoToast(): (failedCount: number) => void {
  const {t} = useTranslation('photos');
  const showToast = useToast();
  return failedCount => {
    if (failedCount > 0) {
      showToast(t('notSaved', {count: failedCount}), {isError: true});
    }
  };
}
