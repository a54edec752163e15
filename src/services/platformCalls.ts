// Guards for platform calls, any of which can throw, reject or never resolve.

import type { Platform } from '../platform/platform';

const DEFAULT_TIMEOUT_MS = 5000;
const ATTEMPT_TIMEOUT_MS = 1000;
const MAX_ATTEMPT_COUNT = 5;

export type CallResult<Value> = { ok: true; value: Value } | { ok: false };

function logSafely({ logger }: Platform, message: string): void {
  try {
    logger.logError(message);
  } catch {
    // The logger is the only destination for an error, including its own.
  }
}

/**
 * Runs `call` synchronously, and logs a failure under `operationName` instead
 * of propagating it.
 */
export async function callSafely<Value>(
  platform: Platform,
  operationName: string,
  call: () => Value | Promise<Value>
): Promise<CallResult<Value>> {
  try {
    return { ok: true, value: await call() };
  } catch (error) {
    logSafely(platform, `${operationName} failed: ${String(error)}`);
    return { ok: false };
  }
}

/** Like `callSafely`, for a call whose result the caller does not need. */
export function callDetached(
  platform: Platform,
  operationName: string,
  call: () => unknown
): void {
  void callSafely(platform, operationName, call);
}

/** Like `callSafely`, and also fails once `timeoutMs` has passed. */
export async function callWithTimeout<Value>(
  platform: Platform,
  operationName: string,
  call: () => Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS
): Promise<CallResult<Value>> {
  let cancelTimeout = (): void => {};
  const timeout = new Promise<never>((_resolve, reject) => {
    cancelTimeout = platform.clock.startTimeout(
      () => reject(new Error(`No result within timeoutMs=${timeoutMs}`)),
      timeoutMs
    );
  });
  const result = await callSafely(platform, operationName, () =>
    Promise.race([call(), timeout])
  );
  cancelTimeout();
  return result;
}

/**
 * Like `callDetached`, for an idempotent call that no later tick would repeat.
 * A failed attempt is retried, unless `isSuperseded` returns true by then.
 */
export function callWithRetries(
  platform: Platform,
  operationName: string,
  call: () => unknown,
  isSuperseded: () => boolean
): void {
  async function runAttempts(): Promise<void> {
    for (let count = 0; count < MAX_ATTEMPT_COUNT; count += 1) {
      const result = await callWithTimeout(
        platform,
        operationName,
        async () => call(),
        ATTEMPT_TIMEOUT_MS
      );
      if (result.ok || isSuperseded()) return;
    }
  }
  void runAttempts();
}

/** Registers a listener, and returns a remover that cannot throw either. */
export function subscribeSafely(
  platform: Platform,
  operationName: string,
  subscribe: () => () => void
): () => void {
  let unsubscribe = (): void => {};
  callDetached(platform, operationName, () => {
    unsubscribe = subscribe();
  });
  return () => callDetached(platform, operationName, unsubscribe);
}
