import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens hold 256 random bits, so a fast hash without a salt is enough. */
export function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function derive(refreshToken: string, purpose: string): Buffer {
  return createHmac('sha256', refreshToken).update(purpose).digest();
}

/** The next refresh token. It can be given out again without ever being stored. */
export function successorOf(refreshToken: string, salt: string): string {
  return derive(refreshToken, `successor ${salt}`).toString('base64url');
}

/** Encrypts so that a copy of the database reveals nothing without the client's refresh token. */
export function seal(text: string, refreshToken: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, derive(refreshToken, 'seal'), nonce);
  const body = Buffer.concat([cipher.update(text), cipher.final()]);
  return Buffer.concat([nonce, body, cipher.getAuthTag()]).toString('base64url');
}

export function unseal(sealed: string, refreshToken: string): string {
  const bytes = Buffer.from(sealed, 'base64url');
  const nonce = bytes.subarray(0, NONCE_BYTES);
  const body = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
  const decipher = createDecipheriv(CIPHER, derive(refreshToken, 'seal'), nonce);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(body), decipher.final()]).toString();
}
