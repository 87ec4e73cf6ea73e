import {CameraScreen} from '../../screens/photos/CameraScreen';
import {PhotoViewerScreen} from '../../screens/photos/PhotoViewerScreen';
import type {Role} from '../../types/entities';
import {Stack} from '../Stack';

export function renderPhotoRoutes(role: Role) {
  return (
    <Stack.Group screenOptions={{animation: 'fade'}}>
      {role !== 'customer' && (
        <Stack.Screen name="Camera" component={CameraScreen} />
      )}
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
    </Stack.Group>
  );
}
