import { createHmac, hkdfSync } from 'node:crypto';
import { CompactEncrypt } from 'jose/jwe/compact/encrypt';
import { compactDecrypt } from 'jose/jwe/compact/decrypt';

export interface Secrets {
  /** A keyed hash, for values that could be guessed from a plain one. */
  hash(text: string): string;
  encrypt(text: string): Promise<string>;
  decrypt(sealed: string): Promise<string>;
}

export function createSecrets(secret: string): Secrets {
  const keyFor = (purpose: string) =>
    new Uint8Array(hkdfSync('sha256', secret, 'tripspan', purpose, 32));
  const hashKey = keyFor('hash');
  const cipherKey = keyFor('cipher');
  return {
    hash: (text) => createHmac('sha256', hashKey).update(text).digest('base64url'),
    encrypt: (text) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(cipherKey),
    decrypt: async (sealed) =>
      Buffer.from((await compactDecrypt(sealed, cipherKey)).plaintext).toString(),
  };
}
