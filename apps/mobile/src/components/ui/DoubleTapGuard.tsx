import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Covers its parent just after mounting, so that the second tap of a double tap presses nothing. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  // React Native would otherwise remove a view that draws nothing.
  return (
    isActive && (
      <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
