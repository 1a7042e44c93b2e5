import type { WriteResult } from './generated';
import type * as sdk from './generated/sdk.gen';

type Sdk = typeof sdk;

/** An `operationId` of the server's OpenAPI file. */
export type Operation = keyof Sdk;

export type OperationOptions<Name extends Operation> = NonNullable<Parameters<Sdk[Name]>[0]>;

export type OperationResult<Name extends Operation> = Extract<
  Awaited<ReturnType<Sdk[Name]>>,
  { status: number }
>['data'];

/** The operations that take an idempotency key, and so can be queued. */
export type WriteOperation = {
  [Name in Operation]: OperationResult<Name> extends WriteResult ? Name : never;
}[Operation];
