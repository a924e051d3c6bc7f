import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpSender } from '../../src/services/feedback/httpSender';
import { FeedbackRefused } from '../../src/services/feedback/types';

async function outcomeOf(answer) {
  const server = createServer((_, response) => answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/feedback`;
  const sender = createHttpSender(url, { allowPlainHttp: true, timeout: 2000 });
  const outcome = await sender.send({ id: 'a' }).then(
    () => 'sent',
    error => (error instanceof FeedbackRefused ? 'refused' : 'retry'),
  );
  server.close().closeAllConnections();
  return outcome;
}

test.each([
  ['a confirmation', 'sent', response => response.end('{"id":"a"}')],
  ['a 400', 'refused', response => response.writeHead(400).end()],
  ['a 503', 'retry', response => response.writeHead(503).end()],
  ['a Wi-Fi sign-in page', 'retry', response => response.end('<html>Sign in</html>')],
  ['a dropped connection', 'retry', response => response.destroy()],
  ['silence', 'retry', () => {}],
])('%s means %s', async (_, outcome, answer) => {
  expect(await outcomeOf(answer)).toBe(outcome);
});

test('a release build takes only an HTTPS address', () => {
  const senderFor = url => createHttpSender(url, { allowPlainHttp: false });
  expect(['', 'http://localhost/feedback'].map(senderFor)).toEqual([null, null]);
  expect(senderFor('https://localhost/feedback')).not.toBeNull();
});
