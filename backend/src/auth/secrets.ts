import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

/** Leaves out 0, 1, I, L and O, which people confuse when they read a code aloud or type it. */
export const READABLE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

/** Returns 256 random bits, URL-safe. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** For guessable values such as addresses, whose unkeyed hash could be reversed by enumeration. */
export function hashWithSecret(value: string, secret: string): string {
  return createHmac('sha256', secret).update(value).digest('hex');
}
