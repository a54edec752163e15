// Hosts dialogs and menus above the screens, and hides the screens from screen
// readers meanwhile. A native modal is avoided, because it could cover Stop.

import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayContext = createContext<Dispatch<SetStateAction<number>> | null>(
  null
);

export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <OverlayContext value={setOverlayCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View
          style={styles.screens}
          aria-hidden={overlayCount > 0}
          collapsable={false}
        >
          {children}
        </View>
        <PortalHost name="root" />
      </PortalProvider>
    </OverlayContext>
  );
}

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration(): void {
  const setOverlayCount = useContext(OverlayContext);
  if (!setOverlayCount) {
    throw new Error('useOverlayRegistration requires an OverlayProvider');
  }

  useEffect(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
