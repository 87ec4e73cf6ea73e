import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import type {DraftPhoto} from '../../services/photos/photoRepository';
import {makeStyles, RADII} from '../../theme';
import {Button} from '../controls/Button';
import {Field} from '../forms/Field';
import {BottomSheet} from '../overlays/BottomSheet';
import {AddPhotoTile} from './AddPhotoTile';
import {PhotoGrid, PhotoTile, Thumbnail} from './PhotoGrid';

interface DraftPhotosFieldProps {
  /** For `addPhotos` once the lot is saved. */
  drafts: DraftPhoto[];
  onChange(drafts: DraftPhoto[]): void;
}

export function DraftPhotosField({drafts, onChange}: DraftPhotosFieldProps) {
  const {t} = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const [previewedDraft, setPreviewedDraft] = useState<DraftPhoto | null>(null);
  const closePreview = () => setPreviewedDraft(null);
  const getLabel = (draft: DraftPhoto) =>
    t('labels.draft', {number: drafts.indexOf(draft) + 1});

  function removePreviewedPhoto() {
    onChange(drafts.filter(draft => draft !== previewedDraft));
    closePreview();
  }

  return (
    <Field label={t('title')} isOptional>
      <PhotoGrid>
        {drafts.map(draft => (
          <PhotoTile
            key={draft.id}
            aria-label={getLabel(draft)}
            onPress={() => setPreviewedDraft(draft)}>
            <Thumbnail uri={draft.uri} />
          </PhotoTile>
        ))}
        <AddPhotoTile
          onPicked={newDrafts => onChange([...drafts, ...newDrafts])}
        />
      </PhotoGrid>
      <BottomSheet
        isOpen={previewedDraft !== null}
        onClose={closePreview}
        title={previewedDraft ? getLabel(previewedDraft) : t('title')}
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
        {previewedDraft && (
          <Image
            source={{uri: previewedDraft.uri}}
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
    aspectRatio: 1,
    borderRadius: RADII.card,
    backgroundColor: colors.fixedBlack,
  },
}));
