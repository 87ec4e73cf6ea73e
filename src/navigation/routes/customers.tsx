import type {Role} from '../../types/entities';

export function renderCustomerRoutes(_role: Role) {
  return null;
}
