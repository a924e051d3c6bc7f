// Import this before anything that looks a native module up.
import { NativeModules } from 'react-native';
import { photoModules } from './fakePhone';
import { StoreBilling } from './fakeStore';

Object.assign(NativeModules, photoModules, { StoreBilling });
