import { PermissionsAndroid, Platform } from 'react-native';

// The native side of the picker, camera-roll (with our patch) and our PhotoLibrary module, as their
// sources behave. The libraries' own JavaScript runs for real above it.

const failure = code => Object.assign(new Error(code), { code });
const isIos = () => Platform.OS === 'ios';

export const phone = {};

export function resetPhone(system, version = system === 'ios' ? '18.0' : 34) {
  Platform.OS = system;
  Object.defineProperty(Platform, 'Version', { value: version, configurable: true });
  Object.assign(phone, {
    /** By asset id: `file`, and any of `isInCloud`, `isShared` and `isForeign`. */
    library: new Map(),
    readAccess: 'not-determined',
    addAccess: 'not-determined',
    /** What the user answers to a permission prompt. */
    answer: 'granted',
    prompts: [],
    /** The asset id that the user taps in the picker. */
    choice: undefined,
    pickerError: undefined,
    pickerOptions: undefined,
    pickerWatch: undefined,
    pickerCopies: 0,
    grants: new Set(),
    lastingGrants: new Set(),
    refusesLastingGrants: false,
    isOnline: true,
    isFull: false,
    copies: new Map(),
    saved: [],
    storage: new Map(),
    vibrations: [],
  });
  PermissionsAndroid.request = async permission => ask('addAccess', permission);
}

export function restartPhone() {
  phone.grants.clear();
  phone.copies.clear();
}

/** Adds a photo to the library and makes it the user's next choice. */
export function addPhoto(details = {}) {
  const number = phone.library.size + 1;
  const provider = details.isInCloud
    ? 'com.google.android.apps.photos.cloudpicker'
    : 'com.android.providers.media.photopicker';
  phone.choice = isIos()
    ? `ASSET-${number}/L0/001`
    : `content://media/picker/0/${provider}/media/${number}`;
  phone.library.set(phone.choice, { file: `photo-${number}`, ...details });
  return phone.choice;
}

function ask(access, prompt) {
  if (phone[access] === 'not-determined') {
    phone.prompts.push(prompt);
    phone[access] = phone.answer;
  }
  return phone[access];
}

function find(assetId) {
  const photo = phone.library.get(assetId);
  if (!isIos()) {
    return phone.grants.has(assetId) || phone.lastingGrants.has(assetId) ? photo : undefined;
  }
  const access = ask('readAccess', 'read');
  const isVisible = access === 'granted' || (access === 'limited' && photo?.isShared);
  return isVisible && !photo?.isForeign ? photo : undefined;
}

const canLoad = photo => photo && (phone.isOnline || !photo.isInCloud);

function requireIosAccess(status) {
  if (status === 'denied' || status === 'unavailable') {
    throw failure(`E_PHOTO_LIBRARY_AUTH_${status === 'denied' ? 'DENIED' : 'RESTRICTED'}`);
  }
}

function pickerResponse({ includeExtra }) {
  if (isIos() && includeExtra && ['denied', 'unavailable'].includes(ask('readAccess', 'read'))) {
    return { errorCode: 'permission' };
  }
  if (!isIos()) {
    phone.grants.add(phone.choice);
    phone.pickerWatch?.(phone.choice ?? null);
    phone.pickerWatch = undefined;
  }
  if (phone.pickerError || !phone.choice) {
    return phone.pickerError ? { errorCode: phone.pickerError } : { didCancel: true };
  }
  phone.pickerCopies += isIos() ? 1 : 2;
  // A load that failed still comes back as a success, with no size.
  const edge = canLoad(phone.library.get(phone.choice)) ? 600 : 0;
  const iosId = find(phone.choice) && phone.choice;
  const id = includeExtra ? (isIos() ? iosId : 'display-name.jpg') : undefined;
  return { assets: [{ uri: 'file:///tmp/picker-copy.jpg', width: edge, height: edge, id }] };
}

const events = { addListener() {}, removeListeners() {} };
let copyCount = 0;

export const photoModules = {
  ImagePicker: {
    launchImageLibrary(options, callback) {
      phone.pickerOptions = options;
      Promise.resolve(options).then(pickerResponse).then(callback);
    },
  },

  RNCCameraRollPermission: {
    ...events,
    checkPermission: async () => phone.readAccess,
    requestReadWritePermission: async () => ask('readAccess', 'read'),
  },

  RNCCameraRoll: {
    ...events,
    async getPhotos({ first, after }) {
      requireIosAccess(ask('readAccess', 'read'));
      const nodes = [...phone.library.keys()]
        .filter(find)
        .map(id => ({ id, image: { uri: `ph://${id}` } }));
      const rest = nodes.slice(nodes.findIndex(({ image }) => image.uri === after) + 1);
      const page = rest.slice(0, first);
      return {
        edges: page.map(node => ({ node })),
        page_info: { has_next_page: rest.length > first, end_cursor: page.at(-1)?.image.uri },
      };
    },
    async saveToCameraRoll(uri, { album }) {
      if (isIos()) {
        requireIosAccess(ask('addAccess', 'add'));
        requireIosAccess(album && ask('readAccess', 'read'));
      } else if (Platform.Version < 29 && phone.addAccess !== 'granted') {
        throw failure('EUNSPECIFIED');
      }
      if (phone.isFull) {
        throw failure(isIos() ? 'E_UNABLE_TO_SAVE' : 'EUNSPECIFIED');
      }
      phone.saved.push(uri);
      return { node: { id: `saved-${phone.saved.length}`, image: { uri: 'ph://saved' } } };
    },
  },

  PhotoLibrary: {
    watchPicker: () =>
      new Promise(resolve => (isIos() ? resolve(null) : (phone.pickerWatch = resolve))),
    removePickerCopies: async () => void (phone.pickerCopies = 0),
    async keepAccess(assetId) {
      if (phone.refusesLastingGrants) {
        throw failure('unreadable');
      }
      phone.lastingGrants.add(assetId);
    },
    async releaseAccess(assetId) {
      if (!phone.lastingGrants.delete(assetId) && !isIos()) {
        throw failure('unreadable');
      }
    },
    exists: async assetId => Boolean(find(assetId)),
    async copyOriginal(assetId) {
      const photo = find(assetId);
      if (!canLoad(photo) || phone.isFull) {
        throw failure(canLoad(photo) ? 'write-failed' : 'unreadable');
      }
      const uri = `file:///cache/likeness-originals/${++copyCount}`;
      phone.copies.set(uri, photo.file);
      return uri;
    },
    removeCopy: async uri => void phone.copies.delete(uri),
  },
};
