import type { KeyValueStorage } from '@/lib/storage/key-value-storage';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

export interface AsyncStorageDouble extends KeyValueStorage {
  /** The persisted values. Tests may read and edit them. */
  values: Map<string, string>;
  /** The key of each successful `setItem` and `removeItem`, oldest first. */
  writtenKeys: string[];
  /** The next read of `key` rejects; the key then appears absent until `restart`. */
  failNextRead(key: string): void;
  /** Rejects one write. A `writeNumber` of 1 is the next write. */
  failNthWrite(writeNumber: number): void;
  /** Accepts `writeCount` more writes, then rejects every write until `restart`. */
  stopWritesAfter(writeCount: number): void;
  /** The next new key is rejected but stays in the in-memory manifest, as on iOS. */
  failNextManifestWrite(): void;
  /** Simulates a new process: keeps what was persisted and cancels injected failures. */
  restart(): void;
}

function createProcessState() {
  return {
    failingReadKeys: new Set<string>(),
    hiddenKeys: new Set<string>(),
    /** Keys that the manifest on disk does not list. */
    unlistedKeys: new Set<string>(),
    shouldFailManifestWrite: false,
    writeCount: 0,
    failingWriteNumber: 0,
    lastAcceptedWriteNumber: Infinity,
  };
}

/** Creates an AsyncStorage with the failure modes of both Android and iOS. */
export function createAsyncStorageDouble(
  initialValues: Record<string, string> = {},
): AsyncStorageDouble {
  const values = new Map(Object.entries(initialValues));
  const writtenKeys: string[] = [];
  let state = createProcessState();

  function beginWrite() {
    state.writeCount += 1;
    if (
      state.writeCount === state.failingWriteNumber ||
      state.writeCount > state.lastAcceptedWriteNumber
    ) {
      throw new Error('database or disk is full');
    }
  }

  return {
    values,
    writtenKeys,
    async getAllKeys() {
      // Neither platform returns keys in insertion order.
      return [...values.keys()]
        .filter((key) => !state.hiddenKeys.has(key))
        .reverse();
    },
    async getItem(key) {
      if (state.failingReadKeys.delete(key)) {
        state.hiddenKeys.add(key);
        throw new Error('Failed to read storage file.');
      }
      const value = values.get(key);
      if (value === undefined || state.hiddenKeys.has(key)) return null;
      if (Buffer.byteLength(value) > ANDROID_READ_LIMIT_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key, value) {
      beginWrite();
      const isNewKey = !values.has(key);
      values.set(key, value);
      if (isNewKey && state.shouldFailManifestWrite) {
        state.shouldFailManifestWrite = false;
        state.unlistedKeys.add(key);
        throw new Error('Failed to write manifest file.');
      }
      if (isNewKey) state.unlistedKeys.clear();
      state.hiddenKeys.delete(key);
      writtenKeys.push(key);
    },
    async removeItem(key) {
      beginWrite();
      if (values.delete(key)) state.unlistedKeys.clear();
      writtenKeys.push(key);
    },
    failNextRead(key) {
      state.failingReadKeys.add(key);
    },
    failNthWrite(writeNumber) {
      state.failingWriteNumber = state.writeCount + writeNumber;
    },
    stopWritesAfter(writeCount) {
      state.lastAcceptedWriteNumber = state.writeCount + writeCount;
    },
    failNextManifestWrite() {
      state.shouldFailManifestWrite = true;
    },
    restart() {
      for (const key of state.unlistedKeys) values.delete(key);
      state = createProcessState();
    },
  };
}
