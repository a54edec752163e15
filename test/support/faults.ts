// The ways in which a platform call can fail, as mock implementations.

export function throwError(): never {
  throw new Error('Injected exception');
}

export function rejectPromise(): Promise<never> {
  return Promise.reject(new Error('Injected rejection'));
}

export function neverResolve(): Promise<never> {
  return new Promise(() => {});
}

export const ASYNC_FAULTS = [
  { faultName: 'throws', fault: throwError },
  { faultName: 'rejects', fault: rejectPromise },
  { faultName: 'never resolves', fault: neverResolve },
];
