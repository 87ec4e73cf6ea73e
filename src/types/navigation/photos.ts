/** The screens that open `Camera`. It returns to them with `CameraResultParams`. */
export type CameraCallerName = 'NewLot' | 'LotDetail';

export type CameraResultParams = {pickedPhotoUris?: string[]};

export type PhotoParamList = {
  Camera: {callerName: CameraCallerName};
  PhotoViewer: {lotId: string; photoId: string};
};
