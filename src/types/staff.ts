import type {ApiSchemas} from './api';

/** An owner or staff member with the details that only owners may read. */
export type StaffMember = ApiSchemas['StaffMember'];
