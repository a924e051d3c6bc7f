export const FREE_SAVES = 3;
export const STORE_TIMEOUT_MS = 15_000;
export const FEEDBACK_TIMEOUT_MS = 15_000;
/** How far a screen reader or an arrow key moves a dial. */
export const ASSISTED_STEP = 5;
