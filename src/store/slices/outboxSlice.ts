import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Feedback } from '../../types/feedback';
import type { Draft, OutboxMessage } from '../../types/model';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {
    draft: { category: 'question', body: '', withDeviceInfo: false } as Draft,
    messages: {} as Record<string, OutboxMessage>,
  },
  reducers: {
    draftChanged(outbox, { payload }: PayloadAction<Partial<Draft>>) {
      Object.assign(outbox.draft, payload);
    },
    messageQueued(outbox, { payload }: PayloadAction<Feedback>) {
      outbox.messages[payload.id] = { ...payload, status: 'queued', attempts: 0 };
      outbox.draft.body = '';
    },
    sendingTried(outbox, { payload }: PayloadAction<Pick<OutboxMessage, 'id' | 'status'>>) {
      const message = outbox.messages[payload.id];
      message.attempts += 1;
      // Two tries can overlap, and the slower must not undo the other's answer.
      if (message.status === 'queued') {
        message.status = payload.status;
      }
    },
  },
});

export const { draftChanged, messageQueued, sendingTried } = outboxSlice.actions;
