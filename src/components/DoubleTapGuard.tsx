import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after it mounts, so that the second half of a
 * double tap cannot press the control that replaced the first half's target.
 * Change its `key` to arm it again.
 */
export function DoubleTapGuard() {
  const [isArmed, setIsArmed] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsArmed(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);
  return isArmed ? (
    <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
