/** Reads the claims without verifying them: the server does that. */
export function decodeAccessToken(accessToken: string): { userId: string; expiresAtMs: number } {
  const payload = (accessToken.split('.')[1] ?? '').replaceAll('-', '+').replaceAll('_', '/');
  // A JWT has no base64 padding, which Hermes's atob may require (facebook/hermes#1379).
  const paddedPayload = payload.padEnd(Math.ceil(payload.length / 4) * 4, '=');
  const claims = JSON.parse(atob(paddedPayload)) as { sub: string; exp: number };
  return { userId: claims.sub, expiresAtMs: claims.exp * 1000 };
}
