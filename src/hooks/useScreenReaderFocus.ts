import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';
import { useServices } from './useStudyStore';

/** Returns a ref whose element receives screen-reader focus when it mounts. */
export function useScreenReaderFocus<Element extends HostInstance>() {
  const { screenReader } = useServices();
  const elementRef = useRef<Element>(null);
  useEffect(() => {
    if (elementRef.current !== null) {
      screenReader.moveFocus(elementRef.current);
    }
  }, [screenReader]);
  return elementRef;
}
