import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline, Readable } from 'node:stream';
import { AwsV4Signer } from 'aws4fetch';
import { ApiError } from '../../errors/api-error.ts';
import { type ByteRange, MediaStore } from './media-store.ts';

export interface S3Options {
  /** Path-style or virtual-hosted, for example `https://s3.example.com/kinyard`. */
  bucketUrl: string;
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

const IDLE_TIMEOUT_MS = 60_000;
const HTTP_MULTIPLE_CHOICES = 300;
const HTTP_NOT_FOUND = 404;
const HTTP_INSUFFICIENT_STORAGE = 507;

/** Keeps objects in a bucket of any S3-compatible server. */
export class S3MediaStore extends MediaStore {
  constructor(private readonly options: S3Options) {
    super();
  }

  async writeObject(key: string, source: Readable, byteCount: number): Promise<void> {
    const response = await this.sendRequest(
      'PUT',
      key,
      { 'content-length': `${byteCount}` },
      source,
    );
    if (!response) throw new Error(`bucketUrl ${this.options.bucketUrl} does not exist`);
    response.resume();
  }

  readObject(key: string, range?: ByteRange): Promise<Readable | null> {
    return this.sendRequest('GET', key, range && { range: `bytes=${range.start}-${range.end}` });
  }

  async deleteObject(key: string): Promise<void> {
    (await this.sendRequest('DELETE', key))?.resume();
  }

  /** Returns `null` for status 404. Uses `node:http`, since fetch buffers a large request body. */
  private async sendRequest(
    method: string,
    key: string,
    headers: Record<string, string> = {},
    body: Readable = Readable.from([]),
  ): Promise<IncomingMessage | null> {
    const { bucketUrl, ...credentials } = this.options;
    const url = `${bucketUrl.replace(/\/$/, '')}/${key}`;
    const signed = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url,
      headers,
    }).sign();

    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const request = (signed.url.protocol === 'https:' ? https : http).request(signed.url, {
        method,
        timeout: IDLE_TIMEOUT_MS,
      });
      signed.headers.forEach((value, name) => request.setHeader(name, value));
      request.on('response', resolve).on('error', reject);
      request.on('timeout', () => request.destroy(new Error(`S3 ${method} of ${key} timed out`)));
      pipeline(body, request, (error) => error && reject(error));
    });

    const { statusCode = 0 } = response;
    if (statusCode < HTTP_MULTIPLE_CHOICES) return response;
    response.resume();
    if (statusCode === HTTP_NOT_FOUND) return null;
    const message = `S3 ${method} of key ${key} returned status ${statusCode}`;
    throw statusCode === HTTP_INSUFFICIENT_STORAGE
      ? new ApiError('DISK_FULL', message)
      : new Error(message);
  }
}
