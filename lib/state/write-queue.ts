import type { StoreApi } from 'zustand/vanilla';

import type { ApplicationState } from '@/lib/state/application-state';
import {
  RECORD_COLLECTION_NAMES,
  type RecordCollectionName,
  type Records,
} from '@/lib/state/record-changes';
import { dismissToast, showToast } from '@/lib/state/toasts';
import type { Store } from '@/lib/storage/store';

/**
 * Serializes writes to the `Store`. It holds ids, not values: each write takes
 * the current record from the state, so a retry never stores a stale value.
 */
export interface WriteQueue {
  enqueueRecords(collection: RecordCollectionName, ids: Iterable<string>): void;
  enqueueSettings(): void;
  /** Replaces everything that is queued with the deletion of all stored data. */
  enqueueClear(): void;
  /** Writes everything that is queued. Never rejects: see `state.saveStatus`. */
  flush(): Promise<void>;
}

export function createWriteQueue(
  store: Store,
  state: StoreApi<ApplicationState>,
): WriteQueue {
  const pendingIds = new Map<RecordCollectionName, Set<string>>();
  let hasPendingSettings = false;
  let hasPendingClear = false;
  let activeFlush: Promise<void> | undefined;

  function enqueueRecords(
    collection: RecordCollectionName,
    ids: Iterable<string>,
  ) {
    for (const id of ids) {
      pendingIds.set(
        collection,
        (pendingIds.get(collection) ?? new Set<string>()).add(id),
      );
    }
  }

  async function writeRecords<Name extends RecordCollectionName>(
    collection: Name,
    records: Records[Name],
  ) {
    const ids = [...(pendingIds.get(collection) ?? [])];
    pendingIds.delete(collection);
    const removedIds = ids.filter((id) => !records.has(id));
    const changedRecords = ids
      .map((id) => records.get(id))
      .filter((record) => record !== undefined);
    try {
      // Removal comes first, so that a deleted label and a new label of the same
      // name are never stored together.
      if (removedIds.length > 0) await store.remove(collection, removedIds);
      if (changedRecords.length > 0)
        await store.put(collection, changedRecords);
    } catch (error) {
      enqueueRecords(collection, ids);
      throw error;
    }
  }

  async function writeSettings() {
    hasPendingSettings = false;
    try {
      await store.put('settings', [state.getState().settings]);
    } catch (error) {
      hasPendingSettings = true;
      throw error;
    }
  }

  async function clearStore() {
    hasPendingClear = false;
    try {
      await store.clear();
    } catch (error) {
      hasPendingClear = true;
      throw error;
    }
  }

  /** Starts the pending write that comes first in write order, if there is one. */
  function startNextWrite(): Promise<void> | undefined {
    if (hasPendingClear) return clearStore();
    const collection = RECORD_COLLECTION_NAMES.find((name) =>
      pendingIds.has(name),
    );
    if (collection)
      return writeRecords(collection, state.getState()[collection]);
    return hasPendingSettings ? writeSettings() : undefined;
  }

  async function drainQueue(firstWrite: Promise<void>) {
    try {
      let write: Promise<void> | undefined = firstWrite;
      while (write) {
        await write;
        write = startNextWrite();
      }
      activeFlush = undefined;
      state.setState({ saveStatus: 'saved' });
      dismissToast({ state }, 'save-failure');
    } catch {
      activeFlush = undefined;
      state.setState({ saveStatus: 'failed' });
      showToast(
        { state },
        {
          kind: 'save-failure',
          message: "Couldn't save, try again",
          action: { title: 'Retry', onPress: () => void flush() },
        },
      );
    }
  }

  async function flush() {
    const firstWrite = activeFlush ? undefined : startNextWrite();
    if (firstWrite) {
      activeFlush = drainQueue(firstWrite);
      state.setState({ saveStatus: 'saving' });
    }
    await activeFlush;
  }

  return {
    enqueueRecords,
    enqueueSettings() {
      hasPendingSettings = true;
    },
    enqueueClear() {
      pendingIds.clear();
      hasPendingSettings = false;
      hasPendingClear = true;
    },
    flush,
  };
}
