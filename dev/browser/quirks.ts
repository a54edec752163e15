// Supplies the React Native behaviour that the app uses and react-native-web
// lacks.

import { BackHandler, Share, TextInput } from 'react-native';
import { showSystemMessage } from '../preview/systemUi';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** As on Android, the newest listener runs first and can consume the event. */
function mapEscapeKeyToBack(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  // A TextInput stops its key events from bubbling, so listen during capture.
  document.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key !== 'Escape') return;
      [...listeners]
        .reverse()
        .some(listener => listener({ type: 'hardwareBackPress', timeStamp }));
    },
    { capture: true }
  );
}

/**
 * react-native-web observes the content box, so `onLayout` misses a change of
 * padding, such as the room that the bottom sheet makes for its footer.
 */
function reportPaddingChangesAsLayout(): void {
  window.ResizeObserver = class extends ResizeObserver {
    override observe(target: Element, options?: ResizeObserverOptions): void {
      super.observe(target, { box: 'border-box', ...options });
    }
  };
}

/** React Navigation would replace the page's title with each route's name. */
function freezePageTitle(): void {
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set: () => {} });
}

export function repairBrowserQuirks(): void {
  freezePageTitle();
  mapEscapeKeyToBack();
  reportPaddingChangesAsLayout();
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  Share.share = async ({ message }) => {
    showSystemMessage(`Share sheet: ${message}`);
    return { action: Share.sharedAction };
  };
}
