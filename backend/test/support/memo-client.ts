import { randomUUID } from 'node:crypto';

import type { MemoTarget } from '../../src/domain/memos/memo-edits.ts';
import type {
  MemoInput,
  OccurrenceAction,
  SubscriptionInput,
} from '../../src/domain/memos/memo-input.ts';
import type { MemoEditRequest } from '../../src/memos/memos.schemas.ts';
import type { WriteResult } from '../../src/sync/write-schemas.ts';
import type { TestUser } from './test-user.ts';

export const MEMO_DATE = '2030-03-04';
export const MEMO_FIELDS = {
  title: 'Pills',
  kind: 10,
  startLocal: `${MEMO_DATE}T09:00`,
  zone: 'Europe/London',
};

/** The requests on one memo. */
export class MemoClient {
  readonly path: string;

  private constructor(
    readonly spaceId: string,
    readonly id: string,
    readonly createdVersion: number,
  ) {
    this.path = `/spaces/${spaceId}/memos/${id}`;
  }

  static async createMemo(author: TestUser, spaceId: string, fields: Partial<MemoInput> = {}) {
    const response = await author.sendRequest('POST', `/spaces/${spaceId}/memos`, {
      id: randomUUID(),
      ...MEMO_FIELDS,
      ...fields,
    });
    if (response.statusCode !== 200) throw new Error(`createMemo answered ${response.body}`);
    const { id, version } = response.json<WriteResult>();
    return new MemoClient(spaceId, id, version);
  }

  /** By default the edit is based on the memo as created, and made now. */
  editMemo(user: TestUser, changes: object, options: Partial<MemoEditRequest> = {}) {
    const defaults = { baseVersion: this.createdVersion, editedAt: new Date().toISOString() };
    return user.sendRequest('PATCH', this.path, { ...defaults, ...options, changes });
  }

  deleteMemo(user: TestUser, target: Partial<MemoTarget> = {}) {
    return user.sendRequest('POST', `${this.path}/deletion`, target);
  }

  restoreMemo(user: TestUser, target: Partial<MemoTarget> = {}) {
    return user.sendRequest('POST', `${this.path}/restoration`, target);
  }

  applyAction(user: TestUser, action: OccurrenceAction, date = MEMO_DATE, actedAt?: string) {
    return user.sendRequest('POST', `${this.path}/occurrences/${date}/actions`, {
      action,
      actedAt,
    });
  }

  setSubscription(user: TestUser, input: Partial<SubscriptionInput>) {
    return user.sendRequest('PUT', `${this.path}/subscription`, {
      offsets: null,
      followUpMinutes: null,
      ...input,
    });
  }

  listDeliveries(user: TestUser) {
    return user.sendRequest('GET', `${this.path}/occurrences/${MEMO_DATE}/deliveries`);
  }

  async readMemo(user: TestUser) {
    return (await user.readRecords(this.spaceId, 'memo')).find(({ id }) => id === this.id);
  }

  /** The types of the live records that mention the memo on the user's device, sorted. */
  async listRecordTypes(user: TestUser): Promise<string[]> {
    const changes = await user.readChanges(this.spaceId);
    const types = changes
      .filter(({ record }) => JSON.stringify(record).includes(this.id))
      .map(({ type }) => type);
    return [...new Set(types)].sort();
  }
}
