import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';
import { useServices } from './useStudyStore';

/** An effect runs before its native view is mounted, and before a modal has been presented. */
const FOCUS_DELAY_MS = 400;

/** Returns a ref whose element receives screen-reader focus when it mounts. */
export function useScreenReaderFocus<Element extends HostInstance>() {
  const { screenReader } = useServices();
  const elementRef = useRef<Element>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => {
      if (elementRef.current !== null) {
        screenReader.moveFocus(elementRef.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [screenReader]);
  return elementRef;
}
