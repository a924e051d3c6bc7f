import {
  iosReadGalleryPermission,
  iosRequestReadWriteGalleryPermission,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { LibraryError } from './types';

const LAST_API_WITH_WRITE_PERMISSION = 28;

/**
 * Rejects unless the app may read photos by their ids. Android needs no permission, because its
 * picker grants each photo by itself.
 */
export async function requireReadAccess({ mayAsk }: { mayAsk: boolean }) {
  if (Platform.OS !== 'ios') {
    return 'granted';
  }
  const status = await (mayAsk
    ? iosRequestReadWriteGalleryPermission()
    : iosReadGalleryPermission('readWrite'));
  if (status !== 'granted' && status !== 'limited') {
    throw new LibraryError('access-denied');
  }
  return status;
}

/** On iOS camera-roll asks by itself, and Android 10 and later need nothing. */
export async function requireAddAccess() {
  if (Platform.OS === 'android' && Platform.Version <= LAST_API_WITH_WRITE_PERMISSION) {
    const answer = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
    if (answer !== 'granted') {
      throw new LibraryError('add-denied');
    }
  }
}
