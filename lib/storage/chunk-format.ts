import { z } from 'zod';

import type { CollectionName } from '@/lib/storage/collections';
import {
  StorageReadError,
  StorageWriteError,
  UnsupportedFormatError,
} from '@/lib/storage/storage-errors';

const FORMAT_VERSION = 1;

/** Android accepts a value above 2 MiB, then fails every read of it. */
const MAX_VALUE_BYTES = 2_000_000;

/**
 * In UTF-16 code units. iOS moves a shorter value into its shared manifest and
 * deletes the value's file first, so an interruption would lose the key.
 */
const MIN_VALUE_LENGTH = 1025;

const CHUNK_KEY = /^(\w+)(?::([1-9]\d*))?$/;

const headerSchema = z.object({ version: z.int().min(1) });
const bodySchema = z.object({ records: z.array(z.unknown()) });

export function getChunkKey(
  collection: CollectionName,
  chunkIndex: number,
): string {
  return chunkIndex === 0 ? collection : `${collection}:${chunkIndex}`;
}

/** Returns the members of `keys` that belong to `collection`, in index order. */
export function selectChunkKeys(
  collection: CollectionName,
  keys: Iterable<string>,
): string[] {
  const chunkIndices = new Set<number>();
  for (const key of keys) {
    const match = CHUNK_KEY.exec(key);
    if (match?.[1] === collection) chunkIndices.add(Number(match[2] ?? 0));
  }
  return [...chunkIndices]
    .sort((first, second) => first - second)
    .map((chunkIndex) => getChunkKey(collection, chunkIndex));
}

function parseJson(key: string, value: string): unknown {
  try {
    return JSON.parse(value);
  } catch (cause) {
    throw new StorageReadError(`key "${key}" is not valid JSON`, { cause });
  }
}

/** Returns the records in `value`, not yet validated. */
export function parseChunk(key: string, value: string): unknown[] {
  const json = parseJson(key, value);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new StorageReadError(`key "${key}" has no valid format version`);
  }
  // A newer format may have a different body, so its version is checked first.
  if (header.data.version > FORMAT_VERSION) {
    throw new UnsupportedFormatError(
      `key "${key}" has format version ${header.data.version}; supported version is ${FORMAT_VERSION}`,
    );
  }
  const body = bodySchema.safeParse(json);
  if (!body.success) {
    throw new StorageReadError(`key "${key}" has no records array`);
  }
  return body.data.records;
}

export function serializeChunk(key: string, records: unknown[]): string {
  const value = JSON.stringify({ version: FORMAT_VERSION, records });
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new StorageWriteError(
      `key "${key}" is ${byteCount} bytes; limit is ${MAX_VALUE_BYTES}`,
    );
  }
  return value.padEnd(MIN_VALUE_LENGTH);
}
