import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import type {LotPhoto} from '../../services/photos/photoQueries';
import {makeStyles, RADII, useColors} from '../../theme';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {PhotoTile, Thumbnail} from './PhotoGrid';
import {DOWNLOAD_PROBLEM_ICONS, usePhotoSource} from './usePhotoSource';

const BADGE_ICONS = {
  pending: 'cloud-upload-outline',
  failed: 'exclamation-thick',
} as const;

function TileContent({photo}: {photo: LotPhoto}) {
  const {t} = useTranslation('photos');
  const colors = useColors();
  const {uri, problem} = usePhotoSource(photo);
  if (uri) {
    return <Thumbnail uri={uri} />;
  }
  if (!problem) {
    return <ActivityIndicator color={colors.secondaryText} />;
  }
  return (
    <>
      <Icon name={DOWNLOAD_PROBLEM_ICONS[problem]} />
      <Text
        variant="small"
        color="secondaryText"
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit>
        {t(`download.${problem}.label`)}
      </Text>
    </>
  );
}

export function LotPhotoTile({photo, index}: {photo: LotPhoto; index: number}) {
  const {t} = useTranslation('photos');
  const styles = useStyles();
  const navigation = useNavigation();
  const {id: photoId, lotId, uploadState} = photo;
  return (
    <PhotoTile
      aria-label={t(`labels.${uploadState}`, {number: index + 1})}
      onPress={() => navigation.navigate('PhotoViewer', {lotId, photoId})}>
      <TileContent photo={photo} />
      {uploadState !== 'uploaded' && (
        <View style={[styles.badge, styles[uploadState]]}>
          <Icon name={BADGE_ICONS[uploadState]} size={16} color="fixedWhite" />
        </View>
      )}
    </PhotoTile>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
  },
  pending: {backgroundColor: colors.fixedBlack},
  failed: {backgroundColor: colors.destructive},
}));
