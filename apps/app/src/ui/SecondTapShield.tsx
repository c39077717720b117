import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from './tokens';

/** Covers what has just appeared under a finger, until a double tap would be over. */
export function SecondTapShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isUp && (
      <View aria-hidden style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
    )
  );
}
