import type { ProviderIdentity } from '../accounts/users.repository.ts';
import type { Executor } from '../db/database.ts';

/** A checked proof of identity, which stays valid until `consumeCredential` commits. */
export interface Credential {
  /** Verified and normalized. A provider may withhold it. */
  email?: string;
  identity?: ProviderIdentity;
  /** Throws if another request consumed the credential first. */
  consumeCredential(db: Executor): Promise<void>;
  /** Erases whatever the server holds about the person. */
  discardCredential?(): Promise<void>;
}
