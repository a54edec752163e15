// Holds the one short-lived message that is shown above the tab bar.

import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

const TOAST_DURATION_MS = 8000;

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

interface ToastContextValue {
  toast: Toast | null;
  setToast(toast: Toast | null): void;
}

const ToastContext = createContext<ToastContextValue | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const value = useMemo(() => ({ toast, setToast }), [toast]);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return <ToastContext value={value}>{children}</ToastContext>;
}

export function useToast(): ToastContextValue {
  const value = useContext(ToastContext);
  if (!value) throw new Error('useToast requires a ToastProvider');
  return value;
}
