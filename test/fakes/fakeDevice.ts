// Fakes of storage, connectivity, the app life cycle and the log.

import type {
  AppLifecycle,
  Connectivity,
  KeyValueStorage,
  Logger,
} from '../../src/platform/device';
import { Listeners } from './listeners';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  writeCount = 0;
  failsReads = false;
  failsWrites = false;

  async getItem(key: string): Promise<string | null> {
    if (this.failsReads) throw new Error(`Read failed: key=${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.failsWrites) throw new Error(`Write failed: key=${key}`);
    this.items.set(key, value);
    this.writeCount += 1;
  }
}

export class FakeConnectivity implements Connectivity {
  private readonly listeners = new Listeners<[boolean]>();
  private isOnline = true;

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    return this.listeners.add(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }
}

export class FakeLifecycle implements AppLifecycle {
  private readonly listeners = new Listeners<[boolean]>();

  subscribe(listener: (isActive: boolean) => void): () => void {
    return this.listeners.add(listener);
  }

  setActive(isActive: boolean): void {
    this.listeners.emit(isActive);
  }
}

export class FakeLogger implements Logger {
  readonly messages: string[] = [];

  logError(message: string): void {
    this.messages.push(message);
  }
}
