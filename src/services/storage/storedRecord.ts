// One record, held in memory and mirrored to storage. Stored text is never
// overwritten until it has been read, and backed up if it is damaged.

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform/platform';
import { callWithTimeout } from '../platformCalls';
import { decodeRecord, encodeRecord } from './recordCodec';
import type { RecordFormat } from './recordFormats';

export type ReadProblem = 'readFailed' | 'newerVersion' | 'damaged';

export interface RecordListener {
  /** `problem` is null after a clean read. */
  onReadResult(problem: ReadProblem | null): void;
  onWriteResult(isWritten: boolean): void;
}

type Update<Value> = (value: Value) => Value;

export interface StoredRecord<Value> {
  store: StoreApi<Value>;
  /** Changes the value in memory at once, and stores it in the background. */
  update(update: Update<Value>): void;
  /** Reads the record if it is still unread, then writes any unsaved change. */
  synchronise(): Promise<void>;
}

export function createStoredRecord<Value>(
  platform: Platform,
  format: RecordFormat<Value>,
  listener: RecordListener
): StoredRecord<Value> {
  const key = `dozeline.${format.name}`;
  const store = createStore<Value>(() => format.defaultValue);
  let isLoaded = false;
  let isDirty = false;
  /** Changes made before a read succeeded, to apply on top of its result. */
  let deferredUpdates: Update<Value>[] = [];
  let queue = Promise.resolve();

  async function writeText(targetKey: string, text: string): Promise<boolean> {
    const result = await callWithTimeout(
      platform,
      `storage.setItem(${targetKey})`,
      () => platform.storage.setItem(targetKey, text)
    );
    return result.ok;
  }

  async function loadValue(): Promise<ReadProblem | null> {
    const text = await callWithTimeout(
      platform,
      `storage.getItem(${key})`,
      () => platform.storage.getItem(key)
    );
    if (!text.ok) return 'readFailed';
    const decoded = decodeRecord(format, text.value);
    if (decoded.status === 'newerVersion') return 'newerVersion';

    const isDamaged = decoded.status === 'damaged';
    const backupKey = `${key}.backup.${platform.clock.getWallTimeMs()}`;
    isLoaded = !isDamaged || (await writeText(backupKey, text.value ?? ''));
    store.setState(
      deferredUpdates.reduce((value, update) => update(value), decoded.value),
      true
    );
    if (isLoaded) deferredUpdates = [];
    isDirty ||= isDamaged;
    return isDamaged ? 'damaged' : null;
  }

  async function saveValue(): Promise<void> {
    isDirty = false;
    const isWritten =
      isLoaded && (await writeText(key, encodeRecord(store.getState())));
    isDirty ||= !isWritten;
    listener.onWriteResult(isWritten);
  }

  function synchronise(): Promise<void> {
    queue = queue.then(async () => {
      if (!isLoaded) listener.onReadResult(await loadValue());
      if (isDirty) await saveValue();
    });
    return queue;
  }

  function applyUpdate(update: Update<Value>): void {
    if (!isLoaded) deferredUpdates.push(update);
    isDirty = true;
    store.setState(update(store.getState()), true);
    void synchronise();
  }

  return { store, update: applyUpdate, synchronise };
}
