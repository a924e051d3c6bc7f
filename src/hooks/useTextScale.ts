import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { ownSystemScale } from '../config/systemText';
import { typeScale } from '../config/theme';

/** The Large text setting: 1 or 1.3. */
export const TextScaleContext = createContext(1);

/** How much larger than usual text is drawn, for layouts that must make room. */
export function useTextScale(systemLimit: number = typeScale.body.systemLimit) {
  const system = ownSystemScale() * useWindowDimensions().fontScale;
  return useContext(TextScaleContext) * Math.min(system, systemLimit);
}
