/* global nativeEngine, system */
// All of React Native that the engine's TypeScript uses, for the JSI runtime.
export const Platform = system;
export const TurboModuleRegistry = {
  getEnforcing: name => ({ LikenessEngineCxx: nativeEngine })[name],
};
