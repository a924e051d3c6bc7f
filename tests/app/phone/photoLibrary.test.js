import './nativeModules';
import { phonePhotoLibrary as library } from '../../../src/services/photoLibrary/phonePhotoLibrary';
import { LibraryError } from '../../../src/services/photoLibrary/types';
import { addPhoto, phone, resetPhone, restartPhone } from './fakePhone';

const PNG = 'file:///cache/likeness-engine/Likeness_1.png';

async function expectFailure(call, code) {
  await expect(call).rejects.toBeInstanceOf(LibraryError);
  await expect(call).rejects.toMatchObject({ code });
}

describe.each(['ios', 'android'])('the photo library on %s', system => {
  beforeEach(() => resetPhone(system));

  test('picks one still image, unconverted, and leaves no copy behind', async () => {
    const assetId = addPhoto();
    const photo = await library.pick();
    expect(photo.assetId).toBe(assetId);
    expect(phone.copies.get(photo.uri)).toBe('photo-1');
    expect(phone.pickerOptions).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 1,
      assetRepresentationMode: 'current',
      quality: 1,
      maxWidth: 0,
      maxHeight: 0,
    });
    await library.close(photo.uri);
    expect([phone.copies.size, phone.pickerCopies]).toEqual([0, 0]);
  });

  test('reports a cancelled pick', async () => {
    expect(await library.pick()).toBe('cancelled');
  });

  test('reopens a picked photo after a restart', async () => {
    const assetId = addPhoto();
    await library.pick();
    restartPhone();
    expect(phone.copies.get((await library.open(assetId)).uri)).toBe('photo-1');
    expect(await library.thumbnail(assetId)).toBe(system === 'ios' ? `ph://${assetId}` : assetId);
  });

  test('calls a deleted photo unavailable, and can still forget it', async () => {
    const assetId = addPhoto();
    await library.pick();
    phone.library.clear();
    await expectFailure(library.open(assetId), 'unavailable');
    await expectFailure(library.thumbnail(assetId), 'unavailable');
    await library.forget(assetId);
    expect(phone.lastingGrants.size).toBe(0);
    await expect(library.forget(assetId)).resolves.toBeUndefined();
  });

  test('tells a cloud photo while offline from a deleted one', async () => {
    const assetId = addPhoto({ isInCloud: true });
    await library.pick();
    phone.isOnline = false;
    await expectFailure(library.open(assetId), 'in-cloud');
    await expectFailure(library.pick(), 'in-cloud');
    phone.isOnline = true;
    restartPhone();
    expect((await library.open(assetId)).assetId).toBe(assetId);
  });

  test.each([
    ['the picker reports an error', () => (phone.pickerError = 'others')],
    ['the picker reports a success with nothing in it', () => phone.library.clear()],
    ['the copy cannot be written', () => (phone.isFull = true)],
  ])('fails a pick when %s, and keeps nothing', async (_, arrange) => {
    addPhoto();
    arrange();
    await expectFailure(library.pick(), 'pick-failed');
    expect([phone.lastingGrants.size, phone.pickerCopies, phone.copies.size]).toEqual([0, 0, 0]);
  });

  test('saves with the least permission', async () => {
    expect(await library.save(PNG)).toBe('saved-1');
    expect(phone.saved).toEqual([PNG]);
    expect(phone.prompts).toEqual(system === 'ios' ? ['add'] : []);
  });

  test('reports a failed write', async () => {
    phone.isFull = true;
    await expectFailure(library.save(PNG), 'save-failed');
  });
});

describe('on iOS', () => {
  beforeEach(() => resetPhone('ios'));

  test.each(['denied', 'unavailable'])('names the refusal when access is %s', async answer => {
    phone.answer = answer;
    const assetId = addPhoto();
    await expectFailure(library.pick(), 'access-denied');
    await expectFailure(library.open(assetId), 'access-denied');
    await expectFailure(library.thumbnail(assetId), 'access-denied');
    await expectFailure(library.listShared(), 'access-denied');
    await expectFailure(library.save(PNG), 'add-denied');
    expect(phone.pickerOptions).toBeUndefined();
  });

  test('never prompts for a thumbnail', async () => {
    await expectFailure(library.thumbnail(addPhoto()), 'access-denied');
    expect(phone.prompts).toEqual([]);
  });

  test('saves with add-only access', async () => {
    phone.readAccess = 'denied';
    expect(await library.save(PNG)).toBe('saved-1');
  });

  test('fails a pick that comes without an id', async () => {
    addPhoto({ isForeign: true });
    await expectFailure(library.pick(), 'pick-failed');
  });

  test('with limited access, lists only the shared photos, page by page', async () => {
    phone.answer = 'limited';
    const hidden = addPhoto();
    const shared = Array.from({ length: 70 }, () => addPhoto({ isShared: true }));
    expect(await library.pick()).toBe('limited');
    expect(phone.pickerOptions).toBeUndefined();

    const first = await library.listShared();
    const second = await library.listShared(first.cursor);
    expect([...first.photos, ...second.photos].map(photo => photo.assetId)).toEqual(shared);
    expect(second.cursor).toBeUndefined();
    expect((await library.open(shared[0])).assetId).toBe(shared[0]);
    await expectFailure(library.open(hidden), 'unavailable');
  });
});

describe('on Android', () => {
  test('picks without any permission', async () => {
    resetPhone('android', 24);
    addPhoto();
    await library.pick();
    expect(phone.prompts).toEqual([]);
  });

  test('opens a pick whose grant cannot be kept, until the next restart', async () => {
    resetPhone('android');
    phone.refusesLastingGrants = true;
    const assetId = addPhoto();
    expect((await library.pick()).assetId).toBe(assetId);
    restartPhone();
    await expectFailure(library.open(assetId), 'unavailable');
  });

  test('asks before saving on Android 9', async () => {
    resetPhone('android', 28);
    expect(await library.save(PNG)).toBe('saved-1');
    expect(phone.prompts).toEqual(['android.permission.WRITE_EXTERNAL_STORAGE']);
  });

  test.each(['denied', 'never_ask_again'])('names the refusal %s on Android 9', async answer => {
    resetPhone('android', 28);
    phone.answer = answer;
    await expectFailure(library.save(PNG), 'add-denied');
    expect(phone.saved).toEqual([]);
  });
});
