import {hash, randomBytes} from 'node:crypto';

/** Returns 192 random bits as base64url. */
export function generateSecret(): string {
  return randomBytes(24).toString('base64url');
}

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}
