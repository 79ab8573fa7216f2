import { QueryClientProvider } from '@tanstack/react-query';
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

interface Props {
  /** Until it is true the status stays `starting`, in which the screens draw nothing. */
  running: boolean;
  children: ReactNode;
}

export function SessionProvider({ running, children }: Props): ReactElement {
  const [session] = useState(() => new Session());
  useEffect(() => (running ? session.start() : undefined), [session, running]);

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
