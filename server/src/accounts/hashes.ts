import { createHash, createHmac } from 'node:crypto';

import argon2 from 'argon2';

import { KIB } from '@/domain/limits';

/** OWASP's Argon2id setting: 19 MiB, two passes. Each hash records its own. */
const PASSWORD_COST = { memoryCost: 19 * KIB, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether "ü" is one code point or two.
const normalized = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(normalized(password), PASSWORD_COST);
}

export async function isPasswordOf(hash: string | null, password: string): Promise<boolean> {
  return hash !== null && argon2.verify(hash, normalized(password));
}

/** For values too random to guess: session tokens, invitation tokens and recovery proofs. */
export function digest(value: string): string {
  return createHash('sha256').update(value).digest('base64');
}

export function hashPin(key: Buffer, invitationId: string, pin: string): string {
  return createHmac('sha256', key).update(`${invitationId}:${pin}`).digest('base64');
}
