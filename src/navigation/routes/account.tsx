import type {Role} from '../../types/entities';

export function renderAccountRoutes(_role: Role) {
  return null;
}
