import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Crypto } from '@/core/device';

export const crypto: Crypto = {
  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return toHex(new Uint8Array(hash));
  },
  uuid: randomUUID,
};
