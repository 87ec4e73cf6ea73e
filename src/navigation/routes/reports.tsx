import type {Role} from '../../types/entities';

export function renderReportRoutes(_role: Role) {
  return null;
}
