import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { HAS_HERMES_COMPILER } from './hermes';

const DIST_DIRECTORY = 'apps/mobile/dist';
const BUNDLE_EXTENSION = HAS_HERMES_COMPILER ? '.hbc' : '.js';
const MAX_BUNDLE_BYTES = 6_000_000;
const UNSHIPPED_SOURCE_PATTERN =
  /^\/?(dev|test|bench|scripts)\/|\.test\.tsx?$|node_modules\/(dexie|react-native-web)\//;

function readDistJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(DIST_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readDistJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const { bundle } of [fileMetadata.ios, fileMetadata.android]) {
  const { size } = statSync(path.join(DIST_DIRECTORY, bundle));
  const { sources } = readDistJson<{ sources: string[] }>(`${bundle}.map`);

  assert.equal(path.extname(bundle), BUNDLE_EXTENSION);
  assert(
    size < MAX_BUNDLE_BYTES,
    `bundle=${bundle} has size=${size}, above MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
  );
  assert(
    sources.includes('/apps/mobile/index.tsx'),
    `bundle=${bundle} has source paths in an unexpected form`,
  );
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${bundle}: ${(size / 1e6).toFixed(2)} MB, no development or test code`);
}
