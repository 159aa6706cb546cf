import {hash, verify} from '@node-rs/argon2';

/** Keyboards differ in whether they send an accented letter as one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Takes as long without a passwordHash, so the response time does not reveal unknown accounts. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}
