import type { Services } from '../../services/types';
import type { Thunk } from '../rootReducer';

export const vibrate =
  (kind: Parameters<Services['vibrate']>[0]): Thunk =>
  (_dispatch, getState, services) => {
    if (getState().settings.haptics) {
      services.vibrate(kind);
    }
  };
