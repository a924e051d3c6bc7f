import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Rises each time that the app returns, when the photo library may have changed. */
export function useForegroundCount() {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        setCount(earlier => earlier + 1);
      }
    });
    return () => subscription.remove();
  }, []);
  return count;
}
