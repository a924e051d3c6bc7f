import { nanoid } from '@reduxjs/toolkit';
import { version } from '../../../package.json';
import { FeedbackRefused } from '../../services/feedback/types';
import { feedbackSchema } from '../../types/feedback';
import type { OutboxMessage } from '../../types/model';
import type { Thunk } from '../rootReducer';
import { selectMessages } from '../selectors';
import { messageQueued, sendingTried } from '../slices/outboxSlice';

/** Sending a message twice is harmless, since the server stores an id once. */
export const sendQueued =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { feedback }) => {
    if (!feedback) {
      return;
    }
    const queued = selectMessages(getState()).filter(({ status }) => status === 'queued');
    const send = async (message: OutboxMessage) => {
      const status = await feedback.send(feedbackSchema.parse(message)).then(
        () => 'sent' as const,
        error => (error instanceof FeedbackRefused ? 'failed' : 'queued'),
      );
      dispatch(sendingTried({ id: message.id, status }));
    };
    await Promise.all(queued.map(send));
  };

export const describeDevice = (deviceInfo: string) => `Likeness ${version}, ${deviceInfo}`;

export const submitDraft =
  (): Thunk<Promise<void>> =>
  (dispatch, getState, { deviceInfo }) => {
    const { category, body, withDeviceInfo } = getState().outbox.draft;
    const message = { id: nanoid(), category, body, createdAt: new Date().toISOString() };
    const device = withDeviceInfo ? { deviceInfo: describeDevice(deviceInfo) } : {};
    dispatch(messageQueued(feedbackSchema.parse({ ...message, ...device })));
    return dispatch(sendQueued());
  };
