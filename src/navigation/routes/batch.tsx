import type {Role} from '../../types/entities';

export function renderBatchRoutes(_role: Role) {
  return null;
}
