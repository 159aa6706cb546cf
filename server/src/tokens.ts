import {hash, randomBytes} from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so it needs neither a salt nor a slow hash. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
