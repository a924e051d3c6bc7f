import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Lasting references to library photos, which neither the picker nor camera-roll offers. An asset
 * id is a `PHAsset` local identifier on iOS and a `content:` URI on Android.
 */
export interface Spec extends TurboModule {
  /**
   * Call it before opening the picker. On Android it resolves with the picker's next result, which
   * the picker library keeps to itself. Null if nothing was picked, and always on iOS.
   */
  watchPicker(): Promise<string | null>;
  /** Deletes the copies that the picker library makes and never removes. */
  removePickerCopies(): Promise<void>;
  /** Makes Android's read grant outlast a restart. Nothing is needed on iOS. */
  keepAccess(assetId: string): Promise<void>;
  releaseAccess(assetId: string): Promise<void>;
  exists(assetId: string): Promise<boolean>;
  /**
   * Copies the photo's bytes to a temporary file and resolves with its `file:` URI. Rejects with
   * the code `unreadable` or `write-failed`. Copies left by an earlier run are swept.
   */
  copyOriginal(assetId: string): Promise<string>;
  /** Removes only files that `copyOriginal` made. */
  removeCopy(uri: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PhotoLibrary');
