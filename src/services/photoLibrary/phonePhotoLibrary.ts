import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Linking, Platform } from 'react-native';
import { launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import assets from '../../../specs/NativePhotoLibrary';
import { requireAddAccess, requireReadAccess } from './phoneAccess';
import {
  LibraryError,
  type LibraryErrorCode,
  type LibraryPhoto,
  type PhotoLibrary,
  type PickResult,
} from './types';

const SHARED_PAGE_SIZE = 60;
const PICKER_CLOSING_MS = 600;
const IOS_REFUSALS = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];
/** Named in the URIs that Android's picker gives for photos stored on the phone itself. */
const ANDROID_LOCAL_PROVIDER = '/com.android.providers.media.photopicker/';

const codeOf = (error: unknown) => (error as { code?: string } | undefined)?.code ?? '';
const ignore = () => {};

const failAs = (code: LibraryErrorCode, refusal: LibraryErrorCode) => (error: unknown) => {
  throw error instanceof LibraryError
    ? error
    : new LibraryError(IOS_REFUSALS.includes(codeOf(error)) ? refusal : code);
};

/** Every opening takes this path, so a project sees the same bytes as its first pick did. */
async function copyOut(assetId: string, ifGone: LibraryErrorCode): Promise<LibraryPhoto> {
  try {
    return { assetId, uri: await assets.copyOriginal(assetId) };
  } catch (error) {
    if (codeOf(error) !== 'unreadable') {
      throw new LibraryError('pick-failed');
    }
    // A photo that the library lists but cannot read is one that it failed to download.
    const isInCloud = !assetId.includes(ANDROID_LOCAL_PROVIDER) && (await assets.exists(assetId));
    throw new LibraryError(isInCloud ? 'in-cloud' : ifGone);
  }
}

async function takePicked(response: ImagePickerResponse, androidResult: Promise<string | null>) {
  if (response.errorCode) {
    throw new LibraryError(response.errorCode === 'permission' ? 'access-denied' : 'pick-failed');
  }
  const assetId = Platform.OS === 'ios' ? response.assets?.[0]?.id : await androidResult;
  if (!assetId) {
    throw new LibraryError('pick-failed');
  }
  const photo = await copyOut(assetId, 'pick-failed');
  // Some phones refuse a lasting grant. The photo can still be edited and saved now.
  await assets.keepAccess(assetId).catch(ignore);
  return photo;
}

async function pick(): Promise<PickResult> {
  // The system picker would show every photo, and give no id for those that are not shared.
  if ((await requireReadAccess({ mayAsk: true })) === 'limited') {
    return 'limited';
  }
  const isIos = Platform.OS === 'ios';
  const androidResult = assets.watchPicker();
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: 'current',
    quality: 1,
    includeExtra: isIos,
  });
  // The library reports a copy that failed or was cut off as a success, so it is never used.
  await assets.removePickerCopies().catch(ignore);
  if (response.didCancel) {
    return 'cancelled';
  }
  return takePicked(response, androidResult).catch(async error => {
    // The answer comes while the picker still slides away, and iOS drops a prompt shown then.
    await new Promise<void>(resolve => setTimeout(resolve, isIos ? PICKER_CLOSING_MS : 0));
    throw error;
  });
}

async function listShared(after?: string) {
  const { edges, page_info: page } = await CameraRoll.getPhotos({
    first: SHARED_PAGE_SIZE,
    after,
    assetType: 'Photos',
  });
  return {
    photos: edges.map(({ node }) => ({ assetId: node.id, thumbnailUri: node.image.uri })),
    cursor: page.has_next_page ? page.end_cursor : undefined,
  };
}

async function open(assetId: string) {
  await requireReadAccess({ mayAsk: true });
  return copyOut(assetId, 'unavailable');
}

async function thumbnail(assetId: string) {
  await requireReadAccess({ mayAsk: false });
  if (!(await assets.exists(assetId))) {
    throw new LibraryError('unavailable');
  }
  return Platform.OS === 'ios' ? `ph://${assetId}` : assetId;
}

// Relies on patches/@react-native-camera-roll+camera-roll+7.10.2.patch, without which a photo that
// was written can be reported as a failure. An album would need read access on iOS.
async function save(pngUri: string) {
  await requireAddAccess();
  return (await CameraRoll.saveAsset(pngUri, { type: 'photo' })).node.id;
}

const failToRead = failAs('pick-failed', 'access-denied');

export const phonePhotoLibrary: PhotoLibrary = {
  savesTo: 'photos',
  pick: () => pick().catch(failToRead),
  listShared: cursor => listShared(cursor).catch(failToRead),
  open: assetId => open(assetId).catch(failToRead),
  thumbnail: assetId => thumbnail(assetId).catch(failToRead),
  close: uri => assets.removeCopy(uri).catch(ignore),
  forget: assetId => assets.releaseAccess(assetId).catch(ignore),
  save: pngUri => save(pngUri).catch(failAs('save-failed', 'add-denied')),
  openSettings: () => Linking.openSettings(),
};
