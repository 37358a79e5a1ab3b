import {hash, randomBytes, randomInt} from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateCode(alphabet: string, length: number): string {
  return Array.from({length}, () => alphabet[randomInt(alphabet.length)]).join(
    '',
  );
}

/** A fast hash suffices for 256 random bits; passwords and short codes use Argon2id. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}
