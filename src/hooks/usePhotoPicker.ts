import { useRef, useState } from 'react';
import type { PickResult } from '../services/photoLibrary/types';
import type { ScreenProps } from '../types/navigation';
import { describeProblem, type Problem } from '../utils/describeProblem';
import { useServices } from './useServices';

export function usePhotoPicker(navigation: ScreenProps<'Home'>['navigation']) {
  const { library } = useServices();
  const [problem, setProblem] = useState<Problem>();
  const isPicking = useRef(false);

  const pickWith = (pick: () => Promise<PickResult>) => async () => {
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    try {
      const picked = await pick();
      if (picked === 'limited') {
        navigation.navigate('SharedPhotos');
      } else if (picked !== 'cancelled') {
        navigation.navigate('Detecting', picked);
      }
    } catch (error) {
      setProblem(describeProblem(error));
    }
    isPicking.current = false;
  };

  return {
    choosePhoto: pickWith(library.pick),
    chooseSample: library.pickSample && pickWith(library.pickSample),
    problem,
    dismissProblem: () => setProblem(undefined),
  };
}
