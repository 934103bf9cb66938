import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

export function createId(): string {
  // Hermes has no global `crypto`, so uuid cannot get its own random bytes.
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
