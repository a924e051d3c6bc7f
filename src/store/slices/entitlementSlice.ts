import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NOT_OWNED, type Ownership } from '../../services/billing/types';
import type { Entitlement } from '../../types/model';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { ...NOT_OWNED, lastVerifiedAt: null } as Entitlement,
  reducers: {
    ownershipConfirmed: {
      prepare: ({ isPro, purchaseId, purchasedAt }: Ownership) => ({
        payload: { isPro, purchaseId, purchasedAt, lastVerifiedAt: new Date().toISOString() },
      }),
      reducer: (_, { payload }: PayloadAction<Entitlement>) => payload,
    },
  },
});

export const { ownershipConfirmed } = entitlementSlice.actions;
