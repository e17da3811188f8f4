import { setImmediate } from 'node:timers/promises';

import { CHAT_RESPONSE, createCompletion } from '../test/fixtures';
import { respondWith } from '../test/LoopbackServer';
import { fetchChat, startTestRelay } from '../test/startTestRelay';

it('completes a request in flight and then closes its connection', async () => {
  const relay = await startTestRelay();
  const relayUrl = await relay.app.listen({ host: '127.0.0.1', port: 0 });
  const interception = relay.modelServer.interceptRequest();
  const pendingResponse = fetchChat(relayUrl);
  const modelResponse = await interception;

  const closing = relay.app.close();
  while (relay.app.server.listening) {
    await setImmediate();
  }
  respondWith(200, createCompletion(CHAT_RESPONSE))(modelResponse.req, modelResponse);
  const response = await pendingResponse;

  expect(await response.json()).toEqual(CHAT_RESPONSE);
  expect(response.headers.get('connection')).toBe('close');
  await closing;
});
