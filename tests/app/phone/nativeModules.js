// Import this before anything that looks a native module up.
import { NativeModules } from 'react-native';
import { LikenessEngineCxx } from './fakeEngine';
import { phone, photoModules } from './fakePhone';
import { StoreBilling } from './fakeStore';

const RNAsyncStorage = {
  getKeys: async () => [...phone.storage.keys()],
  getValues: async (_, keys) => keys.map(key => ({ key, value: phone.storage.get(key) ?? null })),
  setValues: async (_, entries) =>
    entries.forEach(({ key, value }) => phone.storage.set(key, value)),
  removeValues: async (_, keys) => keys.forEach(key => phone.storage.delete(key)),
};

const RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({
    type: phone.isOnline ? 'wifi' : 'none',
    isConnected: phone.isOnline,
  }),
};

const RNHapticFeedback = { trigger: type => phone.vibrations.push(type) };

Object.assign(NativeModules, photoModules, {
  LikenessEngineCxx,
  StoreBilling,
  RNAsyncStorage,
  RNCNetInfo,
  RNHapticFeedback,
});
