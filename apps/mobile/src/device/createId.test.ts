import { validate } from 'uuid';
import { createId } from './createId';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

test('creates distinct UUIDs without a global crypto, as on Hermes', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined });
  const ids = Array.from({ length: 100 }, createId);
  expect(new Set(ids.filter(validate)).size).toBe(100);
});
