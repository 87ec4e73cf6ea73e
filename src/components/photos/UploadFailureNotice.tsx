import {useTranslation} from 'react-i18next';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {LotPhoto} from '../../services/photos/photoQueries';
import {Notice} from '../display/Notice';

/** Offers Retry for those of `photos` whose upload failed, and renders nothing if none did. */
export function UploadFailureNotice({photos}: {photos: LotPhoto[]}) {
  const {t} = useTranslation(['photos', 'common', 'errors']);
  const failedPhotos = photos.filter(photo => photo.uploadState === 'failed');
  const retry = useWriteMutation(
    ({outbox}) =>
      outbox.retryItems(
        failedPhotos.flatMap(photo => photo.uploadItemId ?? []),
      ),
    {onError: useErrorToast()},
  );
  const errorCode = failedPhotos[0]?.uploadError;
  if (!errorCode) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="cloud-alert-outline"
      title={t('upload.failed', {count: failedPhotos.length})}
      message={t(`errors:${errorCode}`)}
      action={{label: t('common:actions.retry'), onPress: retry.mutate}}
    />
  );
}
