import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Button, ConfirmationSheet, Notice} from '../../components';
import {UploadFailureNotice} from '../../components/photos/UploadFailureNotice';
import {usePermissions} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useFormatters} from '../../hooks/useFormatters';
import {useLotPhotos} from '../../hooks/useLotPhotos';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {LotPhoto} from '../../services/photos/photoQueries';
import {deletePhoto} from '../../services/photos/photoRepository';
import {makeStyles} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import {MediaMessage} from './MediaMessage';
import {MediaScreen} from './MediaScreen';
import {PhotoPager} from './PhotoPager';

interface PhotoViewerProps {
  photos: LotPhoto[];
  initialPhotoId: string;
}

function PhotoViewer({photos, initialPhotoId}: PhotoViewerProps) {
  const {t} = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const {isOwner} = usePermissions();
  const {formatDayAndTime} = useFormatters();
  const {width} = useWindowDimensions();
  const [scrolledIndex, setScrolledIndex] = useState(() =>
    photos.findIndex(({id}) => id === initialPhotoId),
  );
  // An id and not the page index, because a sync can shift the pages under the open sheet.
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);
  const deletion = useWriteMutation(deletePhoto);
  const pageIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  const photo = photos[pageIndex];

  function confirmDeletion(photoId: string) {
    const isOnlyPhoto = photos.length === 1;
    deletion.mutate(photoId, {
      onSuccess() {
        setPhotoIdToDelete(null);
        showToast(t('deletion.done'));
        if (isOnlyPhoto) {
          navigation.goBack();
        }
      },
    });
  }

  if (!photo) {
    const isClosing = deletion.isPending || !isFocused;
    return (
      <MediaScreen title={t('title')}>
        {!isClosing && (
          <MediaMessage
            icon="image-off-outline"
            title={t('viewer.deleted')}
            message={t('common:states.deletedMessage')}>
            <Button
              variant="tonal"
              label={t('common:actions.goBack')}
              onPress={navigation.goBack}
            />
          </MediaMessage>
        )}
      </MediaScreen>
    );
  }
  return (
    <MediaScreen
      title={t('viewer.title', {number: pageIndex + 1, total: photos.length})}
      subtitle={formatDayAndTime(photo.takenAt)}
      action={
        isOwner && {
          icon: 'trash-can-outline',
          label: t('deletion.action'),
          onPress: () => setPhotoIdToDelete(photo.id),
        }
      }>
      {/* The key scrolls to `pageIndex` again when the pages' offsets change. */}
      <PhotoPager
        key={`${width}/${photos.length}`}
        photos={photos}
        pageWidth={width}
        pageIndex={pageIndex}
        onPageChange={setScrolledIndex}>
        {photo.uploadState !== 'uploaded' && (
          <View style={styles.uploadState}>
            {photo.uploadState === 'pending' ? (
              <Notice
                tone="neutral"
                icon="cloud-upload-outline"
                message={t('viewer.pending')}
              />
            ) : (
              <UploadFailureNotice photos={[photo]} />
            )}
          </View>
        )}
      </PhotoPager>
      <ConfirmationSheet
        isOpen={photoIdToDelete !== null}
        onClose={() => setPhotoIdToDelete(null)}
        isDestructive
        icon="trash-can-outline"
        title={t('deletion.title')}
        message={t('deletion.message')}
        cancelLabel={t('keep')}
        confirmLabel={t('common:actions.delete')}
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => photoIdToDelete && confirmDeletion(photoIdToDelete)}
      />
    </MediaScreen>
  );
}

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>) {
  const {lotId, photoId} = route.params;
  const {t} = useTranslation(['photos', 'common']);
  const getErrorMessage = useErrorMessage();
  const {data: photos, error, refetch} = useLotPhotos(lotId);
  if (photos) {
    return <PhotoViewer photos={photos} initialPhotoId={photoId} />;
  }
  return (
    <MediaScreen title={t('title')}>
      {error && (
        <MediaMessage
          icon="alert-circle-outline"
          title={t('common:states.errorTitle')}
          message={getErrorMessage(error)}>
          <Button label={t('common:actions.retry')} onPress={refetch} />
        </MediaMessage>
      )}
    </MediaScreen>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  uploadState: {padding: spacing.md},
}));
