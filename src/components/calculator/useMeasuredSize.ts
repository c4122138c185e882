import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/calculator/viewport';

/** Returns the last non-empty size of a view, null before the first, and the view's `onLayout` handler. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size | null>(null);
  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const isChanged = width !== size?.width || height !== size.height;
    if (width > 0 && height > 0 && isChanged) {
      setSize({ width, height });
    }
  }
  return [size, handleLayout] as const;
}
