import { selectMessages } from '../../src/store/selectors';
import { draftChanged } from '../../src/store/slices/outboxSlice';
import { submitDraft } from '../../src/store/thunks/outbox';
import { localDevice } from './support/localServices';

let device, store;
const message = () => selectMessages(store.getState())[0];

async function send(answer, draft) {
  device = localDevice();
  device.feedback = answer && Object.assign(device.feedback, { answer });
  store = await device.launch();
  store.dispatch(draftChanged({ category: 'bug', body: 'It froze', ...draft }));
  await store.dispatch(submitDraft());
}

test('a message goes without device info unless that is chosen', async () => {
  await send('succeed');
  expect(message().status).toBe('sent');
  expect(Object.keys(device.feedback.received[0])).toEqual(['id', 'category', 'body', 'createdAt']);
  await send('succeed', { withDeviceInfo: true });
  expect(device.feedback.received[0].deviceInfo).toContain('test phone');
});

test('a timeout leaves it queued, to be tried at launch and on reconnecting', async () => {
  await send('timeout');
  expect(message()).toMatchObject({ status: 'queued', attempts: 1 });
  store = await device.launch();
  expect(message()).toMatchObject({ status: 'queued', attempts: 2 });
  device.feedback.answer = 'succeed';
  await device.reconnect();
  await device.reconnect();
  expect(message().status).toBe('sent');
  expect(device.feedback.received).toHaveLength(1);
});

test('a refusal marks it failed, keeps its text and is not retried', async () => {
  await send('refuse');
  store = await device.launch();
  expect(message()).toMatchObject({ status: 'failed', attempts: 1, body: 'It froze' });
});

test('with no address it stays queued', async () => {
  await send(null);
  expect(message()).toMatchObject({ status: 'queued', attempts: 0 });
});
