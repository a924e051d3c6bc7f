import { configureStore } from '@reduxjs/toolkit';
import { openRecordStore } from '../services/storage/recordStore';
import type { Services } from '../services/types';
import { fromRecords, schemaOf, toRecords } from './records';
import { rootReducer } from './rootReducer';
import { watchEntitlement } from './thunks/pro';
import { sendQueued } from './thunks/outbox';

/** Rejects, having written nothing, when the storage can't be read. */
export async function startStore(services: Services, onWriteFailed: () => void) {
  const stored = await openRecordStore(services.storage, schemaOf);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: fromRecords(stored.records),
    middleware: defaults => defaults({ thunk: { extraArgument: services } }),
    devTools: false,
  });
  store.subscribe(() => stored.write(toRecords(store.getState())).catch(onWriteFailed));
  store.dispatch(watchEntitlement());
  services.connectivity.whenOnline(() => store.dispatch(sendQueued()));
  return store;
}

export type AppStore = Awaited<ReturnType<typeof startStore>>;
