// Android's Back button, which Jest's iOS build of React Native lacks.

import { BackHandler } from 'react-native';
import { runAndFlush } from './appHarness';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Call before rendering. The returned function presses Back, and resolves to
 * false if the app leaves the press to the system, which would close it.
 */
export function installBackButton(): () => Promise<boolean> {
  const listeners = new Set<BackListener>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });

  return async function pressBack() {
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    let isHandled = false;
    await runAndFlush(() => {
      isHandled = [...listeners].reverse().some(listener => listener(event));
    });
    return isHandled;
  };
}
