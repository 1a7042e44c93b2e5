import { Injectable } from '@nestjs/common';

import type { SpaceWrite } from '../sync/space-write.ts';

export type MembershipHookName =
  /** The user became an active member; for the creator, as the space is created. */
  | 'memberJoined'
  /** An active member's role has changed. */
  | 'roleChanged'
  /** The user left, was removed, or is deleting their account. */
  | 'memberLeft'
  /** Erase what only this user could see: 30 days after leaving, or on account deletion. */
  | 'erasePrivateData'
  /** Erase the user's messages and album items, when they choose so on account deletion. */
  | 'eraseSharedContent'
  /** The space's rows are about to be deleted: free whatever is outside the database. */
  | 'spaceDeleted';

type MembershipHook = (write: SpaceWrite, userId: string) => Promise<void>;

/** Lets each feature keep its own data in step with membership. Register in `onModuleInit`. */
@Injectable()
export class MembershipHooks {
  private readonly hooks: { name: MembershipHookName; runHook: MembershipHook }[] = [];

  registerHook(name: MembershipHookName, runHook: MembershipHook): void {
    this.hooks.push({ name, runHook });
  }

  async runHooks(name: MembershipHookName, write: SpaceWrite, userId: string): Promise<void> {
    for (const hook of this.hooks) {
      if (hook.name === name) await hook.runHook(write, userId);
    }
  }
}
