import { z } from 'zod';

import { getChunkKey } from '@/lib/storage/chunk-format';
import {
  COLLECTIONS,
  type CollectionName,
  type RecordTypes,
} from '@/lib/storage/collections';
import type { LoadedCollection } from '@/lib/storage/store';

const CHUNK_CAPACITY = 100;

/** The in-memory copy of one storage key. */
export interface Chunk {
  key: string;
  /**
   * Stored values, invalid records included. A removed record leaves
   * `undefined`, so that restoring it returns it to the same key.
   */
  slots: unknown[];
  /** Storage has never confirmed that it holds `key`. */
  isNew: boolean;
  isModified: boolean;
}

interface RecordLocation {
  chunk: Chunk;
  slotIndex: number;
}

/** Assigns the records of one collection to chunks. Performs no I/O. */
export class ChunkedCollection {
  readonly chunks: Chunk[] = [];
  private readonly locationsById = new Map<string, RecordLocation>();
  /** Every chunk before this index is full. */
  private openChunkIndex = 0;

  private constructor(private readonly name: CollectionName) {}

  /** Validates `chunks`. Of several valid records with one id, the first is used. */
  static fromChunks<Name extends CollectionName>(
    name: Name,
    chunks: readonly Chunk[],
  ): LoadedCollection<RecordTypes[Name]> & { collection: ChunkedCollection } {
    const { schema, getId } = COLLECTIONS[name];
    // Uncompiled, validation takes most of the load time on an interpreter.
    const compiledSchema = z.compile(schema);
    const collection = new ChunkedCollection(name);
    const { locationsById } = collection;
    const records: RecordTypes[Name][] = [];
    let invalidRecordCount = 0;

    for (const chunk of chunks) {
      collection.chunks.push(chunk);
      chunk.slots.forEach((value, slotIndex) => {
        const { data: record } = compiledSchema.safeParse(value);
        if (record === undefined || locationsById.has(getId(record))) {
          invalidRecordCount += 1;
        } else {
          locationsById.set(getId(record), { chunk, slotIndex });
          records.push(record);
        }
      });
    }
    return { collection, records, invalidRecordCount };
  }

  putRecord(id: string, record: object): void {
    const { chunk, slotIndex } =
      this.locationsById.get(id) ?? this.allocateSlot(id);
    chunk.slots[slotIndex] = record;
    chunk.isModified = true;
  }

  removeRecord(id: string): void {
    const location = this.locationsById.get(id);
    if (location?.chunk.slots[location.slotIndex] === undefined) return;
    location.chunk.slots[location.slotIndex] = undefined;
    location.chunk.isModified = true;
  }

  private allocateSlot(id: string): RecordLocation {
    let chunk = this.chunks[this.openChunkIndex];
    while (chunk && chunk.slots.length >= CHUNK_CAPACITY) {
      this.openChunkIndex += 1;
      chunk = this.chunks[this.openChunkIndex];
    }
    chunk ??= this.appendChunk();
    const location = { chunk, slotIndex: chunk.slots.length };
    this.locationsById.set(id, location);
    return location;
  }

  private appendChunk(): Chunk {
    // A lost key leaves a gap, so the chunk count may be an index in use.
    const usedKeys = new Set(this.chunks.map((chunk) => chunk.key));
    let chunkIndex = 0;
    while (usedKeys.has(getChunkKey(this.name, chunkIndex))) chunkIndex += 1;
    const key = getChunkKey(this.name, chunkIndex);
    const chunk = { key, slots: [], isNew: true, isModified: false };
    this.chunks.push(chunk);
    return chunk;
  }
}
