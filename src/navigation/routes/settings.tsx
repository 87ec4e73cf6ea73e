import type {Role} from '../../types/entities';

export function renderSettingsRoutes(_role: Role) {
  return null;
}
