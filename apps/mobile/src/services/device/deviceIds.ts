import { getRandomValues, randomUUID } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';
import type { Ids } from '../services';

export const deviceIds: Ids = {
  uuid: randomUUID,
  // Plain nanoid() needs a global `crypto`, which phones lack.
  nanoid: customRandom(urlAlphabet, 21, (size) => getRandomValues(new Uint8Array(size))),
};
