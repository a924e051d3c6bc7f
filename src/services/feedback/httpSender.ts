import axios from 'axios';
import { FEEDBACK_TIMEOUT_MS } from '../../config/limits';
import { FeedbackRefused, type FeedbackSender } from './types';

interface Options {
  allowPlainHttp: boolean;
  timeout?: number;
}

/** Null for an address that is empty or would send a message unencrypted. */
export function createHttpSender(url: string, options: Options): FeedbackSender | null {
  const { allowPlainHttp, timeout = FEEDBACK_TIMEOUT_MS } = options;
  if (!(allowPlainHttp ? /^https?:\/\//i : /^https:\/\//i).test(url)) {
    return null;
  }
  return {
    async send(message) {
      const { status, data } = await axios.post(url, message, { timeout, validateStatus: null });
      if (status >= 400 && status < 500) {
        throw new FeedbackRefused();
      }
      // A Wi-Fi sign-in page also answers 200, but without the message's id.
      if (status !== 200 || data?.id !== message.id) {
        throw new Error(`The feedback server did not confirm the message (${status})`);
      }
    },
  };
}
