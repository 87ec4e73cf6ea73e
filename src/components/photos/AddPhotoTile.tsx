import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {DraftPhoto} from '../../services/photos/photoRepository';
import {makeStyles, useColors} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import type {CameraCallerName} from '../../types/navigation/photos';
import {generateId} from '../../utils/generateId';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {OptionsSheet} from '../overlays/OptionsSheet';
import {useSheet} from '../overlays/useSheet';
import {PhotoTile} from './PhotoGrid';
import {useGalleryPicker} from './useGalleryPicker';

type CallerProps = ScreenProps<CameraCallerName>;

/** Returns a function that opens the camera screen, whose result arrives in the route's params. */
function useCameraPicker(onPicked: (uris: string[]) => void): () => void {
  const navigation = useNavigation<CallerProps['navigation']>();
  const {name, params} = useRoute<CallerProps['route']>();
  const pickedPhotoUris = params?.pickedPhotoUris;
  const reportPickedUris = useEffectEvent(onPicked);

  useEffect(() => {
    if (pickedPhotoUris) {
      navigation.setParams({pickedPhotoUris: undefined});
      reportPickedUris(pickedPhotoUris);
    }
  }, [navigation, pickedPhotoUris]);

  return () => navigation.navigate('Camera', {callerName: name});
}

interface AddPhotoTileProps {
  /** Shows a spinner while picked photos are being stored. */
  isBusy?: boolean;
  onPicked(drafts: DraftPhoto[]): void;
}

/** Offers the camera or the gallery. */
export function AddPhotoTile({isBusy = false, onPicked}: AddPhotoTileProps) {
  const {t} = useTranslation('photos');
  const styles = useStyles();
  const colors = useColors();
  const sheet = useSheet();
  const reportDrafts = (uris: string[]) =>
    onPicked(uris.map(uri => ({id: generateId(), uri})));
  const openCamera = useCameraPicker(reportDrafts);
  const openGallery = useGalleryPicker(reportDrafts);
  return (
    <>
      <PhotoTile
        aria-label={t('add')}
        aria-busy={isBusy}
        onPress={sheet.open}
        style={styles.tile}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="camera-plus-outline" color="accent" />
        )}
        <Text
          variant="small"
          weight="medium"
          color="accent"
          align="center"
          numberOfLines={2}
          adjustsFontSizeToFit>
          {t('addShort')}
        </Text>
      </PhotoTile>
      <OptionsSheet
        {...sheet.props}
        title={t('add')}
        options={[
          {
            icon: 'camera-outline',
            label: t('sources.camera'),
            onPress: openCamera,
          },
          {
            icon: 'image-multiple-outline',
            label: t('sources.gallery'),
            onPress: openGallery,
          },
        ]}
      />
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tile: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
