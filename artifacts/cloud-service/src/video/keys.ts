import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

export function newKey(): string {
  return randomBytes(24).toString('base64url');
}

const digest = (key: string): Buffer => createHash('sha256').update(key).digest();

export function isSameKey(offered: string, expected: string | undefined): boolean {
  return expected !== undefined && timingSafeEqual(digest(offered), digest(expected));
}
