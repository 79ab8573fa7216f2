import { getGetMeQueryKey, type User } from '@remote-drone/rest-contract/client';
import { useQueryClient } from '@tanstack/react-query';

/** Shows the user that a change answered with on every screen, over any older answer under way. */
export function useKeepUser(): (user: User) => Promise<void> {
  const queryClient = useQueryClient();
  return async (user) => {
    await queryClient.cancelQueries({ queryKey: getGetMeQueryKey() });
    queryClient.setQueryData<User>(getGetMeQueryKey(), (shown) =>
      shown?.id === user.id ? user : shown,
    );
  };
}
