export const MAX_STRENGTH = 100;
export const DEFAULT_STRENGTH = 40;
