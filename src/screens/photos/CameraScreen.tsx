import {StackActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {Button, ButtonRow} from '../../components';
import {useGalleryPicker} from '../../components/photos/useGalleryPicker';
import {usePlatform} from '../../context/PlatformContext';
import {usePermissionStatus} from '../../hooks/usePermissionStatus';
import {makeStyles} from '../../theme';
import type {ScreenProps} from '../../types/navigation';
import type {CameraResultParams} from '../../types/navigation/photos';
import {MediaMessage} from './MediaMessage';
import {MediaScreen} from './MediaScreen';
import {Viewfinder} from './Viewfinder';

interface CaptureReviewProps {
  uri: string;
  onRetake(): void;
  onAccept(): void;
}

function CaptureReview({uri, onRetake, onAccept}: CaptureReviewProps) {
  const {t} = useTranslation('photos');
  const styles = useStyles();
  return (
    <>
      <Image source={{uri}} resizeMode="contain" style={styles.image} />
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="tonal"
            icon="camera-retake-outline"
            label={t('camera.retake')}
            onPress={onRetake}
          />
          <Button
            icon="check"
            label={t('camera.usePhoto')}
            onPress={onAccept}
          />
        </ButtonRow>
      </View>
    </>
  );
}

export function CameraScreen({navigation, route}: ScreenProps<'Camera'>) {
  const {t} = useTranslation(['photos', 'common']);
  const {device} = usePlatform();
  const {status, requestPermission} = usePermissionStatus('camera');
  const [capturedUri, setCapturedUri] = useState<string | null>(null);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const openGallery = useGalleryPicker(returnPhotos);

  useEffect(() => {
    if (!hasFailed) {
      requestPermission().catch(() => setHasFailed(true));
    }
  }, [hasFailed, requestPermission]);

  function returnPhotos(pickedPhotoUris: string[]) {
    // A second tap during the closing transition must not add the photo again.
    if (navigation.isFocused()) {
      const params: CameraResultParams = {pickedPhotoUris};
      navigation.dispatch(
        StackActions.popTo(route.params.callerName, params, {merge: true}),
      );
    }
  }

  function renderProblem(
    problem: 'denied' | 'failed',
    action: {label: string; onPress(): void},
  ) {
    return (
      <MediaMessage
        icon="camera-off-outline"
        title={t(`camera.${problem}.title`)}
        message={t(`camera.${problem}.message`)}>
        <Button label={t('sources.gallery')} onPress={openGallery} />
        <Button variant="tonal" {...action} />
      </MediaMessage>
    );
  }

  function renderContent() {
    if (capturedUri) {
      return (
        <CaptureReview
          uri={capturedUri}
          onRetake={() => setCapturedUri(null)}
          onAccept={() => returnPhotos([capturedUri])}
        />
      );
    }
    if (status === 'denied') {
      return renderProblem('denied', {
        label: t('common:actions.openPhoneSettings'),
        onPress: () => device.openAppSettings(),
      });
    }
    if (hasFailed) {
      return renderProblem('failed', {
        label: t('common:actions.retry'),
        onPress: () => setHasFailed(false),
      });
    }
    return (
      status === 'granted' && (
        <Viewfinder
          isFlashOn={isFlashOn}
          onToggleFlash={() => setIsFlashOn(!isFlashOn)}
          onCaptured={setCapturedUri}
          onOpenGallery={openGallery}
          onError={() => setHasFailed(true)}
        />
      )
    );
  }

  return <MediaScreen title={t('camera.title')}>{renderContent()}</MediaScreen>;
}

const useStyles = makeStyles(({spacing}) => ({
  image: {flex: 1},
  actions: {padding: spacing.lg},
}));
