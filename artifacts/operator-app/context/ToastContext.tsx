import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Toast } from '@/components/ui/Toast';

const SHOWN_FOR_MS = 5_000;

interface Toasts {
  show: (message: string) => void;
}

const ToastContext = createContext<Toasts | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  // An object, so that the same words shown again restart the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const toasts = useMemo<Toasts>(() => ({ show: (message) => setToast({ message }) }), []);

  useEffect(() => {
    if (!toast) return undefined;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toasts}>
      {children}
      <Toast message={toast?.message ?? null} />
    </ToastContext>
  );
}

export function useToast(): Toasts {
  const toasts = use(ToastContext);
  if (!toasts) throw new Error('useToast() needs a ToastProvider above it.');
  return toasts;
}
