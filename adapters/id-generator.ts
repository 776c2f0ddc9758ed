import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no global `crypto`, which uuid would otherwise use. */
export function generateId(): string {
  return v4({ random: getRandomBytes(UUID_BYTE_COUNT) });
}
