import {
  parseChunk,
  selectChunkKeys,
  serializeChunk,
} from '@/lib/storage/chunk-format';
import {
  ChunkedCollection,
  type Chunk,
} from '@/lib/storage/chunked-collection';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type CollectionName,
} from '@/lib/storage/collections';
import type { KeyValueStorage } from '@/lib/storage/key-value-storage';
import {
  StorageReadError,
  StorageWriteError,
} from '@/lib/storage/storage-errors';
import type { Store } from '@/lib/storage/store';

/** Returns a rejection handler that rethrows as `ErrorClass`, keeping the cause. */
function rethrowAs(
  ErrorClass: typeof StorageReadError | typeof StorageWriteError,
  message: string,
) {
  return (cause: unknown): never => {
    throw new ErrorClass(message, { cause });
  };
}

/** Creates the production `Store`. docs/storage.md describes the format. */
export function createKeyValueStore(storage: KeyValueStorage): Store {
  const loadedCollections = new Map<CollectionName, ChunkedCollection>();
  const failedCollections = new Set<CollectionName>();
  // After a failed read, iOS reports the key as absent until the app restarts.
  const failedReadKeys = new Set<string>();
  const failedWriteKeys = new Set<string>();

  async function readChunk(key: string): Promise<Chunk> {
    const value = await storage.getItem(key).catch((cause: unknown) => {
      failedReadKeys.add(key);
      throw new StorageReadError(`cannot read key "${key}"`, { cause });
    });
    if (value === null && failedReadKeys.has(key)) {
      throw new StorageReadError(`key "${key}" is null after a failed read`);
    }
    failedReadKeys.delete(key);
    return {
      key,
      // iOS still lists a key whose removal was interrupted, with a null value.
      slots: value === null ? [] : parseChunk(key, value),
      isNew: value === null,
      // iOS serves a failed write from its cache, so a read does not confirm it.
      isModified: failedWriteKeys.has(key),
    };
  }

  async function loadCollection<Name extends CollectionName>(name: Name) {
    try {
      const listedKeys = await storage
        .getAllKeys()
        .catch(rethrowAs(StorageReadError, 'cannot list keys'));
      const keys = selectChunkKeys(name, [...listedKeys, ...failedReadKeys]);
      const chunks = await Promise.all(keys.map(readChunk));
      const result = ChunkedCollection.fromChunks(name, chunks);
      loadedCollections.set(name, result.collection);
      failedCollections.delete(name);
      return result;
    } catch (error) {
      failedCollections.add(name);
      throw error;
    }
  }

  /**
   * One failed collection disables every write: on iOS, writing any new key
   * would save a manifest from which the unreadable key has been dropped.
   */
  function assertWritable() {
    const [name] = failedCollections;
    if (name !== undefined) {
      throw new StorageWriteError(
        `writes are disabled: collection "${name}" failed to load`,
      );
    }
  }

  async function getWritableCollection(name: CollectionName) {
    assertWritable();
    const loadedCollection = loadedCollections.get(name);
    if (loadedCollection) return loadedCollection;
    const { collection } = await loadCollection(name).catch(
      rethrowAs(StorageWriteError, `cannot load collection "${name}"`),
    );
    return collection;
  }

  async function writeChunk(chunk: Chunk) {
    const { key, slots } = chunk;
    const records = slots.filter((slot) => slot !== undefined);
    const value = serializeChunk(key, records);
    try {
      // iOS saves its manifest only when a key is added or removed. If that
      // save failed, a plain retry would resolve with the key still unlisted.
      if (chunk.isNew && failedWriteKeys.has(key)) {
        await storage.removeItem(key);
      }
      await storage.setItem(key, value);
    } catch (cause) {
      failedWriteKeys.add(key);
      throw new StorageWriteError(`cannot write key "${key}"`, { cause });
    }
    failedWriteKeys.delete(key);
    chunk.isNew = false;
    chunk.isModified = false;
  }

  async function writeModifiedChunks({ chunks }: ChunkedCollection) {
    for (const chunk of chunks) {
      if (chunk.isModified) await writeChunk(chunk);
    }
  }

  return {
    async getAll(name) {
      const { records, invalidRecordCount } = await loadCollection(name);
      return { records, invalidRecordCount };
    },

    async put(name, records) {
      const collection = await getWritableCollection(name);
      const { getId } = COLLECTIONS[name];
      for (const record of records) collection.putRecord(getId(record), record);
      await writeModifiedChunks(collection);
    },

    async remove(name, ids) {
      const collection = await getWritableCollection(name);
      for (const id of ids) collection.removeRecord(id);
      await writeModifiedChunks(collection);
    },

    async clear() {
      assertWritable();
      const listedKeys = await storage
        .getAllKeys()
        .catch(rethrowAs(StorageWriteError, 'cannot list keys'));
      loadedCollections.clear();
      // In reverse write order, an interruption leaves no dangling reference.
      const keys = COLLECTION_NAMES.flatMap((name) =>
        selectChunkKeys(name, listedKeys),
      ).reverse();
      for (const key of keys) {
        await storage
          .removeItem(key)
          .catch(rethrowAs(StorageWriteError, `cannot remove key "${key}"`));
      }
    },
  };
}
