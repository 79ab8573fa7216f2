import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '@/context/SessionContext';
import { prepareAttempt, runAttempt, type Outcome } from '@/services/signIn/attempt';

export type SignInProgress = { type: 'idle' | 'waiting' } | Outcome;

export function useSignIn(): { progress: SignInProgress; signIn: () => void } {
  const session = useSession();
  const [progress, setProgress] = useState<SignInProgress>({ type: 'idle' });
  const [attemptsMade, setAttemptsMade] = useState(0);
  const stopAttempt = useRef<() => void>(undefined);
  useEffect(() => () => stopAttempt.current?.(), []);

  const next = useQuery({
    queryKey: ['sign-in attempt', attemptsMade],
    queryFn: prepareAttempt,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

  const fail = ({ message }: Error): void => setProgress({ type: 'failed', message });

  function follow(outcome: Outcome): void {
    setProgress(outcome);
    if (outcome.type === 'granted') session.signIn(outcome.grant).catch(fail);
  }

  async function signIn(): Promise<void> {
    stopAttempt.current?.();
    setProgress({ type: 'waiting' });
    const { data: attempt, error } = next.data ? next : await next.refetch();
    if (attempt) {
      stopAttempt.current = runAttempt(attempt, follow);
      setAttemptsMade(attemptsMade + 1);
    } else if (error) {
      fail(error);
    }
  }

  return { progress, signIn: () => void signIn() };
}
