import { AccountProfile } from '../features/account/AccountProfile.tsx';
import { SignInGate } from '../features/account/SignInGate.tsx';

export function AccountScreen() {
  return <SignInGate>{(user) => <AccountProfile user={user} />}</SignInGate>;
}
