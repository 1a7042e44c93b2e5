/** Reads the claims without verifying them: the server does that. */
export function decodeAccessToken(accessToken: string): { userId: string; expiresAtMs: number } {
  const payload = (accessToken.split('.')[1] ?? '').replaceAll('-', '+').replaceAll('_', '/');
  const claims = JSON.parse(atob(payload)) as { sub: string; exp: number };
  return { userId: claims.sub, expiresAtMs: claims.exp * 1000 };
}
