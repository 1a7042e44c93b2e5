import type { Network } from '@src/adapters/network';
import { Emitter } from '@src/lib/async/emitter';

import { ApiError, hasErrorCode, toApiError } from './apiError';
import { createClient, type Client } from './generated/client';
import * as sdk from './generated/sdk.gen';
import type { Operation, OperationOptions, OperationResult } from './operations';

const REQUEST_TIMEOUT_MS = 20_000;

export interface TokenSource {
  getAccessToken(): Promise<string>;
  /** Replaces a token that the server refused, and returns its successor. */
  replaceAccessToken(refusedToken: string): Promise<string>;
}

type OptionArguments<Name extends Operation> =
  object extends OperationOptions<Name>
    ? [options?: OperationOptions<Name>]
    : [options: OperationOptions<Name>];

/** Calls the generated client. Every failure is an `ApiError`. */
export class ApiClient {
  /** Emits after each request whether the server could be reached. */
  readonly onContact = new Emitter<boolean>();
  readonly apiUrl: string;
  private readonly client: Client;

  /** Without `tokenSource`, only public routes succeed. */
  constructor(
    network: Network,
    private readonly tokenSource?: TokenSource,
  ) {
    this.apiUrl = network.apiUrl;
    this.client = createClient({
      baseURL: network.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      throwOnError: true,
      ...(network.httpAdapter && { adapter: network.httpAdapter }),
    });
  }

  async sendRequest<Name extends Operation>(
    operation: Name,
    ...[options]: OptionArguments<Name>
  ): Promise<OperationResult<Name>> {
    const callOperation = sdk[operation] as (options: object) => Promise<{ data: unknown }>;
    try {
      const { data } = await this.runAuthorized((headers) =>
        callOperation({
          ...options,
          client: this.client,
          headers: { ...options?.headers, ...headers },
        }).catch((error: unknown) => Promise.reject(toApiError(error))),
      );
      // A captive portal answers 200 with a page, which must not pass for an acknowledgement.
      if (typeof data === 'string' && data !== '') {
        throw new ApiError('NETWORK', 0, `The response to ${operation} is not JSON`);
      }
      this.onContact.emit(true);
      return data as OperationResult<Name>;
    } catch (error) {
      this.onContact.emit(!hasErrorCode(error, 'NETWORK'));
      throw toApiError(error);
    }
  }

  /** Runs a request made outside the generated client; after UNAUTHENTICATED, once more with a new token. */
  async runAuthorized<Result>(
    sendRequest: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    if (!this.tokenSource) return sendRequest({});
    const accessToken = await this.tokenSource.getAccessToken();
    try {
      return await sendRequest({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (!hasErrorCode(error, 'UNAUTHENTICATED')) throw error;
      return sendRequest({
        Authorization: `Bearer ${await this.tokenSource.replaceAccessToken(accessToken)}`,
      });
    }
  }
}
