import { useCallback, useState } from 'react';
import { ASSISTED_STEP } from '../config/limits';
import { useAppDispatch } from '../store/hooks';
import { faceRestored, strengthSet } from '../store/slices/projectsSlice';
import { vibrate } from '../store/thunks/haptics';
import type { Project } from '../types/model';

const notchOf = (strength: number) => Math.floor(strength / ASSISTED_STEP);

export function useFaceEditing({ id: projectId, faces }: Project) {
  const dispatch = useAppDispatch();
  const [selectedIndex, setSelectedIndex] = useState(1);
  // Unset until the user chooses, so that the first move of the dial can bring the face close.
  const [isCloseUp, setIsCloseUp] = useState<boolean>();
  const [originalFaces] = useState(() => faces.map(({ box }) => ({ box, strength: 0 })));
  const selected = faces[selectedIndex - 1];
  const address = { projectId, faceId: selected.id };

  const select = useCallback(
    (index: number) => {
      setSelectedIndex(index);
      setIsCloseUp(true);
      dispatch(vibrate('tick'));
    },
    [dispatch],
  );

  return {
    selected,
    originalFaces,
    isCloseUp: isCloseUp ?? false,
    select,
    toggleCloseUp: () => setIsCloseUp(!isCloseUp),
    setStrength(strength: number) {
      setIsCloseUp(isCloseUp ?? true);
      dispatch(strengthSet({ ...address, strength }));
      if (notchOf(strength) !== notchOf(selected.strength)) {
        dispatch(vibrate('tick'));
      }
    },
    restore() {
      dispatch(faceRestored(address));
      dispatch(vibrate('tick'));
    },
  };
}
