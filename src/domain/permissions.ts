import type {Facility, Role} from '../types/entities';

/** What the app offers a member. The server enforces the same limits. */
export interface Permissions {
  /** Register customers, take in lots, and log stages, weights and photos. */
  canRecordWork: boolean;
  canRecordPayments: boolean;
  /** Reports, settings, staff, rates, adjustments, voids, rollbacks and deletion. */
  isOwner: boolean;
}

export function getPermissions(
  role: Role,
  facility: Pick<Facility, 'staffCanTakePayments'>,
): Permissions {
  return {
    canRecordWork: role !== 'customer',
    canRecordPayments:
      role === 'owner' || (role === 'staff' && facility.staffCanTakePayments),
    isOwner: role === 'owner',
  };
}
