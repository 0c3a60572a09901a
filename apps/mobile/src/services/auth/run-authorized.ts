import { hasErrorCode } from '../../lib/api-error.ts';
import { selectAuthToken, updateSession } from '../../store/auth-session-slice.ts';
import type { ServiceContext } from '../service-context.ts';

/** Expires the session if the server refuses its token. Any other failure leaves the driver signed in. */
export async function runAuthorized<Result>(
  { store }: ServiceContext,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const token = selectAuthToken(store.getState());
  try {
    return await sendRequest();
  } catch (error) {
    const isRefused = hasErrorCode(error, 'UNAUTHORIZED');
    if (isRefused && token === selectAuthToken(store.getState()))
      store.dispatch(updateSession({ token: undefined }));
    throw error;
  }
}
