import type { User } from '../domain/schemas/account';
import { overviewResource } from './overviewStore';

/** Takes only the changed fields, so that the replies of parallel requests can arrive in any order. */
export function updateStoredUser(change: Partial<User>): void {
  overviewResource.updateData((overview) => ({
    ...overview,
    user: { ...overview.user, ...change },
  }));
}
