import type {ApiSchemas} from './api';

export type Membership = ApiSchemas['Membership'];

/** One membership's sign-in on this device. */
export interface Session {
  serverUrl: string;
  token: string;
  member: Membership;
  /** Every membership of the phone number, as of sign-in. */
  memberships: Membership[];
  /** Ends the lot codes that this device creates. Null for a customer. */
  deviceSuffix: string | null;
}

export type SessionEndReason =
  'session_expired' | 'session_revoked' | 'member_removed';
