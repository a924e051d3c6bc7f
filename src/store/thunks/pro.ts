import { STORE_TIMEOUT_MS } from '../../config/limits';
import type { Ownership } from '../../services/billing/types';
import { withTimeout } from '../../utils/withTimeout';
import type { Thunk } from '../rootReducer';
import { ownershipConfirmed } from '../slices/entitlementSlice';

export type ProOutcome = 'owned' | 'pending' | 'cancelled' | 'nothing-to-restore' | 'store-error';

export const watchEntitlement =
  (): Thunk =>
  (dispatch, getState, { billing, connectivity }) => {
    billing.onChange(ownership => dispatch(ownershipConfirmed(ownership)));
    connectivity.whenOnline(async () => {
      const known = getState().entitlement;
      const ownership = await billing.getEntitlement().catch(() => undefined);
      // A purchase made while the store was answering is newer than the answer.
      if (ownership && getState().entitlement === known) {
        dispatch(ownershipConfirmed(ownership));
      }
    });
  };

const grantIfOwned =
  (ownership: Ownership, otherwise: ProOutcome): Thunk<ProOutcome> =>
  dispatch => {
    if (!ownership.isPro) {
      return otherwise;
    }
    dispatch(ownershipConfirmed(ownership));
    return 'owned';
  };

export const fetchPrice =
  (): Thunk<Promise<string>> =>
  (_dispatch, _getState, { billing }) =>
    withTimeout(billing.getPrice(), STORE_TIMEOUT_MS);

/** Has no time limit, since the store's own sheet is waiting for the user. */
export const buyPro =
  (): Thunk<Promise<ProOutcome>> =>
  (dispatch, _getState, { billing }) =>
    billing.purchasePro().then(
      result =>
        dispatch(grantIfOwned(result, result.outcome === 'pending' ? 'pending' : 'cancelled')),
      () => 'store-error',
    );

/** A purchase that is found after the time limit, as after a slow sign-in, still counts. */
export const restorePro =
  (): Thunk<Promise<ProOutcome>> =>
  (dispatch, _getState, { billing }) => {
    const restoring = billing
      .restorePurchases()
      .then(ownership => dispatch(grantIfOwned(ownership, 'nothing-to-restore')));
    return withTimeout(restoring, 4 * STORE_TIMEOUT_MS).catch(() => 'store-error');
  };
