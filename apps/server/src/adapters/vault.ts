import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

export interface VaultKey {
  name: string;
  secret: Buffer;
}

/** An encrypted value. The type remembers what is inside. */
export type Sealed<Value> = Buffer & { readonly sealed: Value };

export type Vault = ReturnType<typeof createVault>;

const CIPHER = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * The first key encrypts, and any of them decrypts.
 * Stored layout: version, key name's length, key name, nonce, ciphertext, tag.
 */
export const createVault = (keys: readonly [VaultKey, ...VaultKey[]]) => {
  const [current] = keys;
  const header = Buffer.from([FORMAT_VERSION, current.name.length, ...Buffer.from(current.name)]);
  const digestKey = Buffer.from(hkdfSync('sha256', current.secret, '', 'digest', 32));

  const encrypt = (plain: Uint8Array): Buffer => {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, current.secret, nonce).setAAD(header);
    return Buffer.concat([
      header,
      nonce,
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  };

  const decrypt = (stored: Uint8Array): Buffer => {
    const nonceStart = 2 + (stored[1] ?? 0);
    const bodyStart = nonceStart + NONCE_BYTES;
    const keyName = Buffer.from(stored.subarray(2, nonceStart)).toString();
    const key = keys.find(({ name }) => name === keyName);
    if (!key) {
      throw Object.assign(new Error(`No key is named "${keyName}"`), { code: 'UNKNOWN_KEY' });
    }
    const decipher = createDecipheriv(CIPHER, key.secret, stored.subarray(nonceStart, bodyStart))
      .setAAD(stored.subarray(0, nonceStart))
      .setAuthTag(stored.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(stored.subarray(bodyStart, -TAG_BYTES)),
      decipher.final(),
    ]);
  };

  return {
    encrypt,
    decrypt,
    seal: <Value>(value: Value) => encrypt(Buffer.from(JSON.stringify(value))) as Sealed<Value>,
    open: <Value>(sealed: Sealed<Value>) => JSON.parse(decrypt(sealed).toString()) as Value,
    /** Keyed, because a plain hash of six digits or an email address can be guessed. */
    digest: (text: string) => createHmac('sha256', digestKey).update(text).digest('base64url'),
  };
};
