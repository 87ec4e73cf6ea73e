import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {makeStyles, RADII} from '../../theme';
import {Button} from '../controls/Button';
import {Field} from '../forms/Field';
import {BottomSheet} from '../overlays/BottomSheet';
import {AddPhotoTile} from './AddPhotoTile';
import {PhotoGrid, PhotoTile, Thumbnail} from './PhotoGrid';

interface DraftPhotosFieldProps {
  /** Temporary images, for `addPhotos` once the lot is saved. */
  uris: string[];
  onChange(uris: string[]): void;
}

export function DraftPhotosField({uris, onChange}: DraftPhotosFieldProps) {
  const {t} = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const [previewUri, setPreviewUri] = useState<string | null>(null);
  const closePreview = () => setPreviewUri(null);
  const getLabel = (uri: string) =>
    t('labels.draft', {number: uris.indexOf(uri) + 1});

  function removePreviewedPhoto() {
    onChange(uris.filter(uri => uri !== previewUri));
    closePreview();
  }

  return (
    <Field label={t('title')} isOptional>
      <PhotoGrid>
        {uris.map(uri => (
          <PhotoTile
            key={uri}
            aria-label={getLabel(uri)}
            onPress={() => setPreviewUri(uri)}>
            <Thumbnail uri={uri} />
          </PhotoTile>
        ))}
        <AddPhotoTile onPicked={newUris => onChange([...uris, ...newUris])} />
      </PhotoGrid>
      <BottomSheet
        isOpen={previewUri !== null}
        onClose={closePreview}
        title={previewUri ? getLabel(previewUri) : t('title')}
        actions={
          <>
            <Button variant="tonal" label={t('keep')} onPress={closePreview} />
            <Button
              variant="destructive"
              label={t('common:actions.remove')}
              onPress={removePreviewedPhoto}
            />
          </>
        }>
        {previewUri && (
          <Image
            source={{uri: previewUri}}
            resizeMode="contain"
            style={styles.preview}
          />
        )}
      </BottomSheet>
    </Field>
  );
}

const useStyles = makeStyles(({colors}) => ({
  preview: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: RADII.card,
    backgroundColor: colors.fixedBlack,
  },
}));
