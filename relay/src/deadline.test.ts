import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { ignoreRequest } from '../test/LoopbackServer';
import { fetchChat, startTestRelay } from '../test/startTestRelay';

function sendPartialBody(_request, response) {
  response.writeHead(200, { 'content-type': 'application/json' }).write('{"choices":');
}

it.each([
  ['before its headers', ignoreRequest],
  ['within its body', sendPartialBody],
])('answers 504 when the model hangs %s', async (_description, handler) => {
  const relay = await startTestRelay({ timeoutMs: 200 });
  relay.modelServer.handler = handler;

  const response = await relay.postChat();

  expect([response.statusCode, response.json().code]).toEqual([504, 'deadline_exceeded']);
});

it('aborts the signal of the model call at the deadline', async () => {
  const generateReply = jest.fn(() => new Promise(() => {}));
  const relay = await startTestRelay({ timeoutMs: 50, modelClient: { generateReply } });

  await relay.postChat();

  const [, signal] = generateReply.mock.calls[0];
  expect(signal.aborted).toBe(true);
});

it('answers 504 and never calls the model when verification outlasts the deadline', async () => {
  const relay = await startTestRelay({ timeoutMs: 50 });
  let resolveVerification;
  relay.verifyPurchase.mockReturnValue(new Promise((resolve) => (resolveVerification = resolve)));

  const response = await relay.postChat();
  resolveVerification('subscription');
  await setTimeout(100);

  expect(response.statusCode).toBe(504);
  expect(relay.modelServer.requests).toEqual([]);
});

it('closes the model connection when the client disconnects', async () => {
  const relay = await startTestRelay({ timeoutMs: 600_000 });
  const relayUrl = await relay.app.listen({ host: '127.0.0.1', port: 0 });
  const controller = new AbortController();
  const interception = relay.modelServer.interceptRequest();
  fetchChat(relayUrl, controller.signal).catch(() => {});
  const modelResponse = await interception;

  controller.abort();
  await once(modelResponse, 'close');

  expect(modelResponse.destroyed).toBe(true);
});

it('answers 408 when an upload stalls for longer than uploadTimeoutMs', async () => {
  const relay = await startTestRelay({ uploadTimeoutMs: 100 });
  const relayUrl = await relay.app.listen({ host: '127.0.0.1', port: 0 });
  const request = createHttpRequest(`${relayUrl}/v1/chat`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    signal: AbortSignal.timeout(10_000),
  });

  request.write('{"language":');
  const [response] = await once(request, 'response');

  expect(response.statusCode).toBe(408);
});

it('does not apply uploadTimeoutMs to the wait for the model', async () => {
  const relay = await startTestRelay({ uploadTimeoutMs: 500, timeoutMs: 2500 });
  relay.modelServer.handler = ignoreRequest;
  const relayUrl = await relay.app.listen({ host: '127.0.0.1', port: 0 });

  const response = await fetchChat(relayUrl);

  expect(response.status).toBe(504);
});
