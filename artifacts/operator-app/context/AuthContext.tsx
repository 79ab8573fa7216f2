import { useGetMe, type User } from '@remote-drone/rest-contract/client';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { QueryFallback } from '@/components/QueryFallback';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { Session } from '@/services/Session';
import { useSession } from './SessionContext';

type Auth = { user: User } & Pick<Session, 'tokens' | 'signOut' | 'onBeforeSignOut'>;

const AuthContext = createContext<Auth | null>(null);

/** Holds its children back until the user is known, from the service or the offline cache. */
export function AuthProvider({ children }: { children: ReactNode }): ReactElement {
  const { tokens, signOut, onBeforeSignOut } = useSession();
  const me = useGetMe();
  const user = me.data;
  const auth = useMemo(
    () => user && { user, tokens, signOut, onBeforeSignOut },
    [user, tokens, signOut, onBeforeSignOut],
  );

  if (auth) return <AuthContext value={auth}>{children}</AuthContext>;
  return (
    <Screen>
      <Header title="Remote Drone" />
      <QueryFallback query={me} what="your account" />
      {me.isError && <Button label="Sign out" variant="quiet" onPress={() => void signOut()} />}
    </Screen>
  );
}

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) throw new Error('useAuth() works only in the signed-in part of the app.');
  return auth;
}
