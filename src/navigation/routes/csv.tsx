import type {Role} from '../../types/entities';

export function renderCsvRoutes(_role: Role) {
  return null;
}
