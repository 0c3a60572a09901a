import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { SessionResponse, User } from '@virage/contracts';
import { useLocalStorage } from 'usehooks-ts';

import { fetchUser } from '../../api/endpoints.ts';
import { getErrorResponse } from '../../api/errors.ts';

export interface Session {
  /** Empty when signed out. */
  token: string;
  user?: User;
  canEdit: boolean;
  signIn: (response: SessionResponse) => void;
  signOut: () => void;
  /** Signs out if the server has refused the token, and reloads the user after a ban. */
  handleRefusal: (error: unknown) => void;
}

export function useSession(): Session {
  const queryClient = useQueryClient();
  const [token, setToken, signOut] = useLocalStorage('virage.editor.token', '');

  function handleRefusal(error: unknown): void {
    const code = getErrorResponse(error)?.code;
    if (code === 'UNAUTHORIZED') signOut();
    if (code === 'USER_BANNED') void queryClient.invalidateQueries({ queryKey: ['user'] });
  }

  const { data: user } = useQuery({
    queryKey: ['user', token],
    queryFn: () =>
      fetchUser(token).catch((error: unknown) => {
        handleRefusal(error);
        throw error;
      }),
    enabled: token !== '',
  });

  function signIn(response: SessionResponse): void {
    queryClient.setQueryData(['user', response.token], response.user);
    setToken(response.token);
  }

  return {
    token,
    user,
    canEdit: token !== '' && !user?.bannedUntil,
    signIn,
    signOut,
    handleRefusal,
  };
}
