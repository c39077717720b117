import { randomUUID } from 'node:crypto';
import { SignJWT } from 'jose';
import { newRsaKey, type Reply } from './loopback.ts';

/** An identity provider's signing key, and the key set that publishes it. */
export function createKeyRing() {
  const newKey = () => ({ kid: randomUUID(), ...newRsaKey() });
  let current = newKey();

  return {
    rotate: () => void (current = newKey()),
    publicKey: () => current.publicKey,
    published: (): Reply => ({
      status: 200,
      json: {
        keys: [{ ...current.publicKey.export({ format: 'jwk' }), kid: current.kid, use: 'sig' }],
      },
    }),
    /** `forgery` replaces the algorithm or the key. */
    sign(claims, forgery: { alg?: string; key?: Parameters<SignJWT['sign']>[0] } = {}) {
      const iat = Math.floor(Date.now() / 1000);
      return new SignJWT({ iat, exp: iat + 600, jti: randomUUID(), ...claims })
        .setProtectedHeader({ alg: forgery.alg ?? 'RS256', kid: current.kid })
        .sign(forgery.key ?? current.privateKey);
    },
  };
}
