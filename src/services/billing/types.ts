export interface Ownership {
  isPro: boolean;
  purchaseId: string | null;
  /** ISO date and time. */
  purchasedAt: string | null;
}

export const NOT_OWNED: Ownership = { isPro: false, purchaseId: null, purchasedAt: null };

/** `pending`: the store waits for approval or payment, and reports the end through `onChange`. */
export interface PurchaseResult extends Ownership {
  outcome: 'purchased' | 'pending' | 'cancelled';
}

/** A call rejects whenever the store's answer is unknown, so `isPro: false` is a real no. */
export interface Billing {
  /** True where no real store stands behind it. */
  readonly isStandIn: boolean;
  /** The store's own price text, in the user's currency. */
  getPrice(): Promise<string>;
  purchasePro(): Promise<PurchaseResult>;
  /** May ask the user to sign in. */
  restorePurchases(): Promise<Ownership>;
  /** Never prompts. The app calls it only while online. */
  getEntitlement(): Promise<Ownership>;
  /** Reports approved purchases and refunds until the returned function is called. */
  onChange(listener: (ownership: Ownership) => void): () => void;
}
