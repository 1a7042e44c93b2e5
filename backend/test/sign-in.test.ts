import { createHash, randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { IdentityKeySets } from '../src/adapters/identity-key-sets.ts';
import { setUpTestServer } from './support/test-server.ts';

const providerKeys = await generateKeyPair('RS256');
const keySet = createLocalJWKSet({ keys: [await exportJWK(providerKeys.publicKey)] });
const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };

const server = setUpTestServer({
  environment: {
    APPLE_CLIENT_IDS: 'apple-client',
    GOOGLE_CLIENT_IDS: 'other-client, google-client',
  },
  replacements: [{ provide: IdentityKeySets, useValue: { apple: keySet, google: keySet } }],
});

beforeEach(async () => {
  vi.setSystemTime('2027-06-15T12:00:00Z');
  await server.db.execute(sql`truncate app_user, email_code, used_nonce, rate_limit cascade`);
});

function sendPost(url, payload) {
  return server.app.inject({ method: 'POST', url, payload });
}

async function createEmailCredential(email = 'mei@example.com') {
  await sendPost('/auth/email-codes', { email });
  return { provider: 'email', email, code: /\d{6}/.exec(server.mailer.sentMails.at(-1).text)[0] };
}

async function createProviderCredential(
  provider,
  claims = {},
  privateKey = providerKeys.privateKey,
) {
  const nonce = randomUUID();
  const idToken = await new SignJWT({
    iss: ISSUERS[provider],
    aud: `${provider}-client`,
    sub: 'subject',
    exp: Date.now() / 1000 + 600,
    nonce: createHash('sha256').update(nonce).digest('hex'),
    email: 'mei@example.com',
    email_verified: true,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);
  return { provider, idToken, nonce };
}

function createCredential(provider) {
  return provider === 'email' ? createEmailCredential() : createProviderCredential(provider);
}

function signUp(credential, fields = {}) {
  return sendPost('/auth/session', {
    ...credential,
    displayName: 'Mei',
    birthYear: 1985,
    language: 'en',
    timeZone: 'Europe/London',
    ...fields,
  });
}

function getAccount({ accessToken }) {
  return server.app.inject({
    url: '/account',
    headers: { authorization: `Bearer ${accessToken}` },
  });
}

async function countRows(table) {
  return (await server.db.execute(sql`select from ${sql.identifier(table)}`)).rowCount;
}

describe.each(['email', 'apple', 'google'])('age check through %s', (provider) => {
  it.each([
    { age: 12, birthYear: 2015, hasHadBirthdayThisYear: undefined },
    { age: 12, birthYear: 2015, hasHadBirthdayThisYear: true },
    { age: 13, birthYear: 2014, hasHadBirthdayThisYear: false },
    { age: 0, birthYear: 2027, hasHadBirthdayThisYear: undefined },
  ])('refuses age $age with hasHadBirthdayThisYear $hasHadBirthdayThisYear', async (fields) => {
    const response = await signUp(await createCredential(provider), fields);

    expect([response.statusCode, response.json().code]).toEqual([403, 'UNDER_AGE']);
  });

  it.each([
    { age: 13, birthYear: 2014, hasHadBirthdayThisYear: true },
    { age: 13, birthYear: 2014, hasHadBirthdayThisYear: undefined },
    { age: 14, birthYear: 2013, hasHadBirthdayThisYear: false },
  ])('admits age $age with hasHadBirthdayThisYear $hasHadBirthdayThisYear', async (fields) => {
    const tokens = (await signUp(await createCredential(provider), fields)).json();

    expect((await getAccount(tokens)).json().user.displayName).toBe('Mei');
  });

  it('leaves no row about a refused person', async () => {
    await signUp(await createCredential(provider), { birthYear: 2015 });

    const tables = ['app_user', 'identity', 'session', 'email_code', 'used_nonce'];
    expect(await Promise.all(tables.map(countRows))).toEqual([0, 0, 0, 0, 0]);
  });

  it('accepts the same credential after SIGN_UP_REQUIRED', async () => {
    const credential = await createCredential(provider);

    const firstResponse = await sendPost('/auth/session', credential);

    expect(firstResponse.json().code).toBe('SIGN_UP_REQUIRED');
    expect((await signUp(credential)).statusCode).toBe(200);
  });

  it('refuses a credential that was already used', async () => {
    const credential = await createCredential(provider);
    await signUp(credential);

    expect((await sendPost('/auth/session', credential)).statusCode).toBe(401);
  });
});

describe('birth year', () => {
  it.each([
    [undefined, 'SIGN_UP_REQUIRED'],
    [2028, 'INVALID_BIRTH_YEAR'],
    [1800, 'INVALID_BIRTH_YEAR'],
    [-1, 'INVALID_BIRTH_YEAR'],
    [1985.5, 'INVALID_INPUT'],
    ['1985', 'INVALID_INPUT'],
  ])('answers %j with %s', async (birthYear, expectedCode) => {
    const response = await signUp(await createEmailCredential(), { birthYear });

    expect(response.json().code).toBe(expectedCode);
  });

  it("counts from the year in the person's own time zone", async () => {
    vi.setSystemTime('2028-01-01T02:00:00Z');

    const response = await signUp(await createEmailCredential(), {
      birthYear: 2015,
      timeZone: 'America/Los_Angeles',
    });

    expect(response.json().code).toBe('UNDER_AGE');
  });
});

describe('email code', () => {
  const withWrongCode = (credential) => ({
    ...credential,
    code: credential.code === '000000' ? '111111' : '000000',
  });

  it('accepts the address and code as people type them', async () => {
    const { code } = await createEmailCredential();

    const response = await signUp({
      provider: 'email',
      email: ' Mei@Example.COM ',
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(response.statusCode).toBe(200);
  });

  it('refuses a wrong code', async () => {
    expect((await signUp(withWrongCode(await createEmailCredential()))).json().code).toBe(
      'INVALID_CODE',
    );
  });

  it('refuses the right code after five wrong ones', async () => {
    const credential = await createEmailCredential();
    await Promise.all(Array.from({ length: 5 }, () => signUp(withWrongCode(credential))));

    expect((await signUp(credential)).json().code).toBe('CODE_EXPIRED');
  });

  it('expires after ten minutes', async () => {
    const credential = await createEmailCredential();
    vi.setSystemTime('2027-06-15T12:10:01Z');

    expect((await signUp(credential)).json().code).toBe('CODE_EXPIRED');
  });

  it('refuses a sixth code for one address within the hour', async () => {
    for (let index = 0; index < 5; index += 1) await createEmailCredential();

    expect((await sendPost('/auth/email-codes', { email: 'mei@example.com' })).json().code).toBe(
      'RATE_LIMITED',
    );
  });

  it('is written in the requested language', async () => {
    await sendPost('/auth/email-codes', { email: 'mei@example.com', language: 'zh-Hant' });

    expect(server.mailer.sentMails.at(-1).subject).toMatch(/^合院驗證碼：\d{6}$/);
  });
});

describe('ID token', () => {
  it.each([
    ['issuer', { iss: 'https://example.com' }],
    ['audience', { aud: 'another-app' }],
    ['expiry', { exp: 1 }],
    ['nonce', { nonce: 'another-nonce' }],
    ['unverified address', { email_verified: 'false' }],
  ])('is refused for its %s', async (_claim, claims) => {
    expect((await signUp(await createProviderCredential('apple', claims))).json().code).toBe(
      'INVALID_ID_TOKEN',
    );
  });

  it('is refused for its signature', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    expect(
      (await signUp(await createProviderCredential('google', {}, privateKey))).json().code,
    ).toBe('INVALID_ID_TOKEN');
  });

  it('signs in to the account with the same verified address', async () => {
    const user = await server.createUser({ email: 'mei@example.com' });

    const response = await sendPost('/auth/session', await createProviderCredential('google'));

    expect((await getAccount(response.json())).json().user.id).toBe(user.id);
  });

  it('does not reach an account through an unverified address', async () => {
    await server.createUser({ email: 'mei@example.com' });

    const response = await sendPost(
      '/auth/session',
      await createProviderCredential('google', { email_verified: false }),
    );

    expect(response.statusCode).toBe(401);
  });
});

describe('tokens', () => {
  const createTokens = async () => (await signUp(await createEmailCredential())).json();
  const refreshTokens = ({ refreshToken }) => sendPost('/auth/refresh', { refreshToken });

  it('expires the access token after 15 minutes', async () => {
    const tokens = await createTokens();
    vi.setSystemTime('2027-06-15T12:15:01Z');

    expect((await getAccount(tokens)).statusCode).toBe(401);
  });

  it('accepts the previous refresh token while its successor is unused', async () => {
    const tokens = await createTokens();
    await refreshTokens(tokens);

    const response = await refreshTokens(tokens);

    expect((await getAccount(response.json())).statusCode).toBe(200);
  });

  it('ends the sign-in when an older refresh token is reused', async () => {
    const firstTokens = await createTokens();
    const secondTokens = (await refreshTokens(firstTokens)).json();
    const thirdTokens = (await refreshTokens(secondTokens)).json();

    await refreshTokens(firstTokens);

    expect((await getAccount(thirdTokens)).statusCode).toBe(401);
  });

  it('refuses both tokens after sign-out', async () => {
    const tokens = await createTokens();

    await server.app.inject({
      method: 'DELETE',
      url: '/auth/session',
      headers: { authorization: `Bearer ${tokens.accessToken}` },
    });

    expect([
      (await getAccount(tokens)).statusCode,
      (await refreshTokens(tokens)).statusCode,
    ]).toEqual([401, 401]);
  });
});
