import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import {useLotPhotos} from '../../hooks/useLotPhotos';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {
  addPhotos,
  type DraftPhoto,
} from '../../services/photos/photoRepository';
import {Card} from '../display/Card';
import {ErrorNotice} from '../display/Notice';
import {Text} from '../display/Text';
import {AddPhotoTile} from './AddPhotoTile';
import {LotPhotoTile} from './LotPhotoTile';
import {PhotoGrid} from './PhotoGrid';
import {UploadFailureNotice} from './UploadFailureNotice';
import {useUnsavedPhotoToast} from './useUnsavedPhotoToast';

/** A customer gets it read-only, and only when the lot has photos. */
export function LotPhotosCard({lotId}: {lotId: string}) {
  const {t} = useTranslation('photos');
  const {canRecordWork} = usePermissions();
  const showToast = useToast();
  const reportUnsavedPhotos = useUnsavedPhotoToast();
  const {data: photos = [], error} = useLotPhotos(lotId);
  const pendingCount = photos.filter(
    photo => photo.uploadState === 'pending',
  ).length;
  const save = useWriteMutation(
    (workspace, drafts: DraftPhoto[]) => addPhotos(workspace, lotId, drafts),
    {
      onSuccess: ({failedCount}, drafts) =>
        failedCount > 0
          ? reportUnsavedPhotos(failedCount)
          : showToast(t('added', {count: drafts.length})),
    },
  );

  if (!canRecordWork && photos.length === 0 && !error) {
    return null;
  }
  return (
    <Card title={t('title')}>
      <ErrorNotice error={error} />
      <PhotoGrid>
        {photos.map((photo, index) => (
          <LotPhotoTile key={photo.id} photo={photo} index={index} />
        ))}
        {canRecordWork && (
          <AddPhotoTile isBusy={save.isPending} onPicked={save.mutate} />
        )}
      </PhotoGrid>
      {pendingCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('upload.pending', {count: pendingCount})}
        </Text>
      )}
      <UploadFailureNotice photos={photos} />
    </Card>
  );
}
