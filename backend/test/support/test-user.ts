import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { InjectOptions } from 'fastify';

import { AccessTokens } from '../../src/auth/access-tokens.ts';
import type { UserRow } from '../../src/db/schema/accounts.ts';
import type { Change, RecordOf, RecordType } from '../../src/sync/record-types.ts';
import { TestSocket } from './test-socket.ts';

/** A signed-in device. Each request has a new access token, so tests can move the clock freely. */
export class TestUser {
  readonly id: string;

  constructor(
    private readonly app: NestFastifyApplication,
    readonly row: UserRow,
    readonly sessionId: string,
  ) {
    this.id = row.id;
  }

  getAccessToken(): Promise<string> {
    return this.app.get(AccessTokens).signToken({ userId: this.id, sessionId: this.sessionId });
  }

  async sendRequest(
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
    headers: InjectOptions['headers'] = {},
  ) {
    const authorization = `Bearer ${await this.getAccessToken()}`;
    return this.app.inject({ method, url, payload, headers: { authorization, ...headers } });
  }

  /** Reads the space's whole change feed, tombstones included. */
  async readChanges(spaceId: string): Promise<Change[]> {
    const changes: Change[] = [];
    let page = { changes, cursor: '', hasMore: true };
    while (page.hasMore) {
      const response = await this.sendRequest(
        'GET',
        `/spaces/${spaceId}/changes?cursor=${page.cursor}`,
      );
      if (response.statusCode !== 200) throw new Error(`The feed answered ${response.body}`);
      page = response.json();
      changes.push(...page.changes);
    }
    return changes;
  }

  /** Returns the live records of `type` that this user's device would hold, least recently changed first. */
  async readRecords<Type extends RecordType>(
    spaceId: string,
    type: Type,
  ): Promise<RecordOf<Type>[]> {
    const changes = await this.readChanges(spaceId);
    return changes.flatMap((change) =>
      change.type === type && change.record ? [change.record as RecordOf<Type>] : [],
    );
  }

  async openSocket(): Promise<TestSocket> {
    return TestSocket.openSocket(await this.app.getUrl(), await this.getAccessToken());
  }
}
