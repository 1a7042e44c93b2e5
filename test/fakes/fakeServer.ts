import { formatCursor, parseCursor } from '@domain/cursor';
import type {
  Change,
  ErrorCode,
  OwnInvitation,
  SocketEvent,
  User,
  WriteResult,
} from '@src/lib/api/generated';
import type { Operation, OperationOptions, OperationResult } from '@src/lib/api/operations';
import { Emitter } from '@src/lib/async/emitter';
import type { RecordOf, RecordType } from '@src/store/records';

const EPOCH = '00000000-0000-4000-8000-000000000000';

export type FakeRequest<Name extends Operation = Operation> = Pick<
  OperationOptions<Name>,
  'body' | 'path' | 'query'
>;

type Handler<Name extends Operation> = (
  request: FakeRequest<Name>,
) => OperationResult<Name> | Promise<OperationResult<Name>>;

/** Thrown by a handler to refuse a request. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly status = 409,
  ) {
    super(`Refused with ${code}`);
  }
}

/**
 * An in-memory server for one user: the account and the change feed. Tests add other operations with
 * `handleOperation`. One without a handler answers UNAVAILABLE, so a queued write stays pending.
 */
export class FakeServer {
  readonly onSocketEvent = new Emitter<SocketEvent>();
  private readonly requests: { operation: Operation; request: object }[] = [];
  private readonly handlers = new Map<Operation, (request: never) => unknown>();
  private readonly changesBySpace = new Map<string, Change[]>();
  private ownInvitations: OwnInvitation[] = [];

  constructor(public user: User) {
    const getAccount = () => ({
      user: this.user,
      spaces: [...this.changesBySpace.keys()].map((id) => ({ id, cursor: this.getCursor(id) })),
      invitations: this.ownInvitations,
    });
    this.handleOperation('getAccount', getAccount);
    this.handleOperation('updateAccount', ({ body }) => {
      this.user = { ...this.user, ...body };
      this.onSocketEvent.emit({ event: 'account.changed' });
      return getAccount();
    });
    this.handleOperation('deleteSession', () => undefined);
    this.handleOperation('listIdentityProviders', () => ({ providers: ['apple', 'google'] }));
    this.handleOperation('listSnapshot', ({ path }) => ({
      ...this.readFeed(path.spaceId, 0),
      next: null,
    }));
    this.handleOperation('listChanges', ({ path, query }) => ({
      ...this.readFeed(path.spaceId, query?.cursor ? parseCursor(query.cursor).version : 0),
      hasMore: false,
    }));
  }

  handleOperation<Name extends Operation>(operation: Name, handleRequest: Handler<Name>): void {
    this.handlers.set(operation, handleRequest);
  }

  refuseOperation(operation: Operation, code: ErrorCode, status?: number): void {
    this.handlers.set(operation, () => Promise.reject(new Refusal(code, status)));
  }

  /** Returns the requests received for `operation`, oldest first, retries included. */
  listRequests<Name extends Operation>(operation: Name): FakeRequest<Name>[] {
    return this.requests
      .filter((entry) => entry.operation === operation)
      .map((entry) => entry.request as FakeRequest<Name>);
  }

  async handleRequest(operation: Operation, request: object): Promise<unknown> {
    this.requests.push({ operation, request });
    const handleRequest = this.handlers.get(operation);
    if (!handleRequest) throw new Refusal('UNAVAILABLE', 503);
    return handleRequest(request as never);
  }

  /** Returns the result that a write route would. */
  publishRecord<Type extends RecordType>(
    spaceId: string,
    type: Type,
    record: RecordOf<Type>,
  ): WriteResult {
    return this.appendChange(spaceId, { type, id: record.id, record });
  }

  deleteRecord(spaceId: string, type: RecordType, id: string): WriteResult {
    return this.appendChange(spaceId, { type, id, record: null });
  }

  setOwnInvitations(invitations: OwnInvitation[]): void {
    this.ownInvitations = invitations;
    this.onSocketEvent.emit({ event: 'account.changed' });
  }

  /** Ends the user's membership of a space. */
  removeSpace(spaceId: string): void {
    this.changesBySpace.delete(spaceId);
    this.onSocketEvent.emit({ event: 'account.changed' });
  }

  private appendChange(
    spaceId: string,
    values: { type: RecordType; id: string; record: object | null },
  ): WriteResult {
    const changes = this.changesBySpace.get(spaceId) ?? [];
    const change = { ...values, version: changes.length + 1 } as Change;
    this.changesBySpace.set(spaceId, [...changes, change]);
    this.onSocketEvent.emit({
      event: 'record.changed',
      data: { spaceId, change, previousVersion: changes.length },
    });
    return { id: change.id, version: change.version };
  }

  private readFeed(spaceId: string, afterVersion: number) {
    const changes = this.changesBySpace.get(spaceId);
    if (!changes) throw new Refusal('NOT_FOUND', 404);
    return { changes: changes.slice(afterVersion), cursor: this.getCursor(spaceId) };
  }

  private getCursor(spaceId: string): string {
    return formatCursor({ epoch: EPOCH, version: this.changesBySpace.get(spaceId)?.length ?? 0 });
  }
}
