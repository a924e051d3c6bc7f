import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createServer } from '../../server/createServer';
import { readMessages, storeMessage } from '../../server/inbox';
import { scratchFolder } from '../support/scratch';

const root = scratchFolder();
const MESSAGE = { id: 'a-1', category: 'bug', body: 'Hello', createdAt: '2027-01-06T10:00:00Z' };
const script = name => ['--import', 'tsx', join(__dirname, '../../server', name)];

let folder, onTrouble, post;
beforeEach(() => {
  folder = join(root, `${Math.random()}`);
  onTrouble = jest.fn();
  const server = createServer(folder, onTrouble);
  const headers = { 'content-type': 'application/json' };
  post = payload => server.inject({ method: 'POST', url: '/feedback', headers, payload });
});

test('a repeated id is stored once, also when the repeats arrive together', async () => {
  await post(MESSAGE);
  const answers = await Promise.all([1, 2, 3].map(() => post({ ...MESSAGE, body: 'Again' })));
  expect(answers.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
  expect((await readMessages(folder)).messages).toEqual([MESSAGE]);
  expect(readdirSync(folder)).toHaveLength(1);
});

test('the longest message fits, even with every character escaped', async () => {
  const payload = JSON.stringify(MESSAGE).replace('Hello', '\\ud83c\\udf38'.repeat(2000));
  expect((await post(payload)).statusCode).toBe(200);
  expect((await readMessages(folder)).messages[0].body).toBe('🌸'.repeat(2000));
});

test.each([
  ['a path for an id', { ...MESSAGE, id: '../escape' }, 400],
  ['an unknown category', { ...MESSAGE, category: 'praise' }, 400],
  ['a blank body', { ...MESSAGE, body: ' \n' }, 400],
  ['2001 characters', { ...MESSAGE, body: 'x'.repeat(2001) }, 400],
  ['a date that is none', { ...MESSAGE, createdAt: 'today' }, 400],
  ['broken JSON', '{"id":', 400],
  ['an attachment', { ...MESSAGE, photo: 'x'.repeat(40_000) }, 413],
])('%s is refused', async (_, payload, status) => {
  expect((await post(payload)).statusCode).toBe(status);
  await expect(readMessages(folder)).rejects.toMatchObject({ code: 'ENOENT' });
});

test('trouble with the disk is a 503', async () => {
  writeFileSync(folder, 'a file where the folder should be');
  expect((await post(MESSAGE)).statusCode).toBe(503);
  expect(onTrouble).toHaveBeenCalled();
});

test('the start script listens on loopback', async () => {
  const env = { ...process.env, FEEDBACK_DIR: folder, FEEDBACK_PORT: '0' };
  const child = spawn(process.execPath, script('start.ts'), { env });
  const [line] = await once(child.stdout, 'data');
  child.kill();
  expect(String(line)).toMatch(/http:\/\/127\.0\.0\.1:\d+\/feedback/);
});

test('the list shows terminal controls as inert text', async () => {
  await storeMessage(folder, { ...MESSAGE, body: 'é\u001b[2J\r\u202e\nnext', deviceInfo: 'a\nb' });
  const env = { ...process.env, FEEDBACK_DIR: folder };
  expect(String(execFileSync(process.execPath, script('listMessages.ts'), { env }))).toBe(
    '2027-01-06T10:00:00Z  bug  a-1  a\\u000ab\n  | é\\u001b[2J\\u000d\\u202e\n  | next\n\n1 message\n',
  );
});
