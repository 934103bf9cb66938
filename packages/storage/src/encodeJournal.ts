import { memoizeByIdentity, type Journal } from '@print-studio/journal';

export const CHUNK_BYTE_LENGTH = 512 * 1024;

const encoder = new TextEncoder();
const COMMA = encoder.encode(',');

// An unchanged record keeps its identity, so a save serialises only what changed.
const encodeRecord = memoizeByIdentity((record: object): Uint8Array =>
  encoder.encode(JSON.stringify(record)),
);

function* encodeParts(journal: Journal): Generator<Uint8Array> {
  const { schemaVersion, projects, ...sections } = journal;

  yield encoder.encode(`{"schemaVersion":${schemaVersion},"projects":[`);
  for (const [index, project] of projects.entries()) {
    if (index > 0) yield COMMA;
    yield encodeRecord(project);
  }
  yield encoder.encode(']');

  for (const [key, section] of Object.entries(sections)) {
    yield encoder.encode(`,${JSON.stringify(key)}:`);
    yield encodeRecord(section);
  }
  yield encoder.encode('}');
}

/**
 * Lazily encodes `journal` as compact UTF-8 JSON. All chunks are views of one buffer, so each is
 * valid only until the next one is requested.
 */
export function* encodeJournal(journal: Journal): Generator<Uint8Array> {
  const buffer = new Uint8Array(CHUNK_BYTE_LENGTH);
  let usedLength = 0;

  for (const part of encodeParts(journal)) {
    let remainder = part;
    while (usedLength + remainder.length > buffer.length) {
      const freeLength = buffer.length - usedLength;
      buffer.set(remainder.subarray(0, freeLength), usedLength);
      yield buffer;
      remainder = remainder.subarray(freeLength);
      usedLength = 0;
    }
    buffer.set(remainder, usedLength);
    usedLength += remainder.length;
  }
  yield buffer.subarray(0, usedLength);
}
