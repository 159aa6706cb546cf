import type {MemberAccess} from '@plumtill/domain';

import type {Database} from './db/database';

export interface AuthenticatedMember extends MemberAccess {
  id: string;
  businessId: string;
  displayName: string;
}

export interface PublicContext {
  db: Database;
  /** The clock's time at the start of the request, as an ISO 8601 timestamp. */
  now: string;
}

/** The first parameter of a use case. */
export interface MemberContext extends PublicContext {
  member: AuthenticatedMember;
}

export interface StoreContext extends PublicContext {
  businessId: string;
}
