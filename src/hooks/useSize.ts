import type { Size } from 'likeness-engine';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, and its `onLayout`. A hidden view keeps the size that it had. */
export function useSize() {
  const [size, setSize] = useState<Size>();
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);
  return [size, handleLayout] as const;
}
