import { QueryClientProvider } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Session, type SessionStatus } from '@/services/Session';

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const [session] = useState(() => new Session());
  // The sign-in pop-up shares storage and cookie with its opener, and must touch neither.
  const inPopup = usePathname() === '/signed-in';
  useEffect(() => (inPopup ? undefined : session.start()), [session, inPopup]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession() needs a SessionProvider above it.');
  return session;
}

export function useSessionStatus(): SessionStatus {
  const { subscribe, status } = useSession();
  return useSyncExternalStore(subscribe, status);
}
