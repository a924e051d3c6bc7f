import { useCallback, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { vibrate } from '../store/thunks/haptics';

export function useFaceSelection() {
  const dispatch = useAppDispatch();
  const [selectedIndex, setSelectedIndex] = useState(1);
  // Unset until the user chooses, so that the first move of the dial can bring the face close.
  const [isCloseUp, setIsCloseUp] = useState<boolean>();

  const select = useCallback(
    (index: number) => {
      setSelectedIndex(index);
      setIsCloseUp(true);
      dispatch(vibrate('tick'));
    },
    [dispatch],
  );

  return {
    selectedIndex,
    isCloseUp: isCloseUp ?? false,
    select,
    toggleCloseUp: () => setIsCloseUp(!isCloseUp),
    suggestCloseUp: () => setIsCloseUp(isCloseUp ?? true),
  };
}
