/** Client of the development server's /dev routes. */
import { randomUUID } from 'node:crypto';
import { request, type APIRequestContext } from '@playwright/test';

import type { Language } from '@domain/fields';

import { getApiUrl } from './serverUrls';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TestUser {
  email: string;
  displayName: string;
  /** The space that the app opens in. Absent for a user who has none. */
  spaceId?: string;
  /** Calls the API as this user. */
  api: APIRequestContext;
}

export interface DemoMember extends TestUser {
  userId: string;
  personId: string;
}

type DemoRelativeKey = 'leo' | 'jun' | 'ping' | 'hui' | 'guo' | 'fang' | 'deming' | 'hua';
type DemoMemberKey = 'mei' | 'wei' | 'xiulan' | 'anna';

/** Mei is the creator and Wei is an admin. */
export interface DemoFamily extends Record<DemoMemberKey, DemoMember> {
  spaceId: string;
  /** The person IDs of the relatives who have no account. */
  relativeIds: Record<DemoRelativeKey, string>;
}

export interface SentMail {
  to: string;
  subject: string;
  text: string;
}

interface DemoFamilyResponse extends Pick<DemoFamily, 'spaceId' | 'relativeIds'> {
  members: (Omit<DemoMember, 'api'> & { key: DemoMemberKey })[];
}

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

export class DevApi {
  private readonly userClients: APIRequestContext[] = [];

  constructor(private readonly client: APIRequestContext) {}

  /** Starts a new sign-in, and creates the user if `email` is unknown. */
  signIn(email: string, displayName?: string): Promise<Tokens> {
    return this.sendRequest('POST', '/dev/logins', { email, displayName });
  }

  /** Creates a user who belongs to no space. */
  createUser(displayName: string): Promise<TestUser> {
    return this.connectUser({ email: createEmailAddress(), displayName });
  }

  /** Creates a demo family that shares no user or record with any other. */
  async createDemoFamily(language: Language): Promise<DemoFamily> {
    const { spaceId, relativeIds, members } = await this.sendRequest<DemoFamilyResponse>(
      'POST',
      '/dev/demo-families',
      { language },
    );
    const entries = await Promise.all(
      members.map(async ({ key, ...member }) => [
        key,
        await this.connectUser({ ...member, spaceId }),
      ]),
    );
    return { spaceId, relativeIds, ...Object.fromEntries(entries) };
  }

  /** Fills a space with ten years of data. `relative` is its second member. */
  async generateSpace(size: string) {
    const { spaceId } = await this.sendRequest<{ spaceId: string }>(
      'POST',
      '/dev/generated-spaces',
      { size },
    );
    const relative = await this.connectUser({
      email: `member2@${size}.example`,
      displayName: 'Relative',
    });
    return { spaceId, creatorEmail: `member1@${size}.example`, relative };
  }

  listSentMail(to: string): Promise<SentMail[]> {
    return this.sendRequest('GET', `/dev/mail?to=${encodeURIComponent(to)}`);
  }

  async disposeClients(): Promise<void> {
    await Promise.all(this.userClients.map((client) => client.dispose()));
  }

  private async connectUser(user: Omit<TestUser, 'api'>): Promise<TestUser> {
    const { accessToken } = await this.signIn(user.email, user.displayName);
    const api = await request.newContext({
      baseURL: getApiUrl(),
      extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
    });
    this.userClients.push(api);
    return { ...user, api };
  }

  private async sendRequest<Body>(method: string, route: string, data?: object): Promise<Body> {
    const response = await this.client.fetch(`${getApiUrl()}${route}`, {
      method,
      data,
      failOnStatusCode: true,
      timeout: 0,
    });
    return response.json();
  }
}
