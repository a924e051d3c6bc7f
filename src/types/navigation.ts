import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  SharedPhotos: undefined;
  /** A photo that was just picked comes with its `uri`. */
  Detecting: { assetId: string; uri?: string };
  Editor: { projectId: string };
  Save: { projectId: string };
  Pro: undefined;
  Settings: undefined;
  Contact: undefined;
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
