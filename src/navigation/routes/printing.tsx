import type {Role} from '../../types/entities';

export function renderPrintingRoutes(_role: Role) {
  return null;
}
