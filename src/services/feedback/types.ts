import type { Feedback } from '../../types/feedback';

/** The server will never take this message, so trying again is pointless. */
export class FeedbackRefused extends Error {}

export interface FeedbackSender {
  /** Any rejection but `FeedbackRefused` is a passing trouble. */
  send(message: Feedback): Promise<void>;
}
