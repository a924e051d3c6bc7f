import { useCallback, useEffect, useState } from 'react';
import type { SharedPage } from '../services/photoLibrary/types';
import { describeProblem, type Problem } from '../utils/describeProblem';
import { useForegroundCount } from './useForegroundCount';
import { useServices } from './useServices';

/** The photos shared under limited access. They are listed anew after a visit to Settings. */
export function useSharedPhotos() {
  const { library } = useServices();
  const foregroundCount = useForegroundCount();
  const [listed, setListed] = useState<SharedPage>();
  const [problem, setProblem] = useState<Problem>();

  const load = useCallback(
    (earlier?: SharedPage) =>
      library.listShared(earlier?.cursor).then(
        ({ photos, cursor }) => {
          setListed({ photos: [...(earlier?.photos ?? []), ...photos], cursor });
          setProblem(undefined);
        },
        error => setProblem(describeProblem(error)),
      ),
    [library],
  );

  useEffect(() => void load(), [load, foregroundCount]);

  return { photos: listed?.photos, problem, loadMore: () => listed?.cursor && load(listed) };
}
