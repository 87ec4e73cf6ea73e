import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';
import {Button} from '../../components';
import {
  DOWNLOAD_PROBLEM_ICONS,
  usePhotoSource,
} from '../../components/photos/usePhotoSource';
import {useColors} from '../../theme';
import type {Photo} from '../../types/entities';
import {MediaMessage} from './MediaMessage';

export function PhotoPage({photo}: {photo: Photo}) {
  const {t} = useTranslation(['photos', 'common']);
  const colors = useColors();
  const {uri, problem, retryDownload} = usePhotoSource(photo);
  if (uri) {
    return (
      <Image
        source={{uri}}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (!problem) {
    return (
      <ActivityIndicator
        aria-label={t('common:states.loading')}
        size="large"
        color={colors.fixedWhite}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <MediaMessage
      icon={DOWNLOAD_PROBLEM_ICONS[problem]}
      title={t(`download.${problem}.title`)}
      message={t(`download.${problem}.message`)}>
      {problem === 'failed' && (
        <Button label={t('common:actions.retry')} onPress={retryDownload} />
      )}
    </MediaMessage>
  );
}
