import type {Role} from '../../types/entities';

export function renderPhotoRoutes(_role: Role) {
  return null;
}
