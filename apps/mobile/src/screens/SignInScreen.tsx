import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { SignInGate } from '../features/account/SignInGate.tsx';

/** Signs in, and returns to the screen that asked for it. */
export function SignInScreen() {
  return <SignInGate>{() => <BackRedirect />}</SignInGate>;
}

function BackRedirect() {
  const navigation = useNavigation();
  useEffect(() => navigation.goBack(), [navigation]);
  return null;
}
