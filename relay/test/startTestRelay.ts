import { modelConfigSchema } from '../src/config/modelConfig';
import { parseEnvironment } from '../src/config/parseEnvironment';
import { serverConfigSchema } from '../src/config/serverConfig';
import { createRelay } from '../src/createRelay';
import { OpenAiModelClient } from '../src/model/OpenAiModelClient';
import { CHAT_REQUEST, CHAT_RESPONSE, createCompletion, TIP_RESPONSE } from './fixtures';
import { LoopbackServer, respondWith } from './LoopbackServer';

const openServers = [];

afterEach(async () => {
  for (const { app, modelServer } of openServers.splice(0)) {
    app.server.closeAllConnections();
    await Promise.all([app.close(), modelServer.close()]);
  }
});

/** Creates a relay whose real model client calls a loopback server. Both close after the test. */
export async function startTestRelay({ environment = {}, ...relayOptions } = {}) {
  const completion = createCompletion({ ...CHAT_RESPONSE, ...TIP_RESPONSE });
  const modelServer = await LoopbackServer.start(respondWith(200, completion));
  const modelConfig = parseEnvironment(modelConfigSchema, {
    ...environment,
    MODEL_BASE_URL: `${modelServer.url}/v1`,
    MODEL_API_KEY: 'test-api-key',
    MODEL_NAME: 'test-model',
  });
  const verifyPurchase = jest.fn(async (proof) => `subscription-of-${proof}`);
  const logLines = [];
  const app = await createRelay({
    config: parseEnvironment(serverConfigSchema, environment),
    modelClient: new OpenAiModelClient(modelConfig),
    purchaseVerifier: { verifyPurchase },
    logStream: { write: (line) => logLines.push(line) },
    ...relayOptions,
  });
  openServers.push({ app, modelServer });

  function postRequest(url, payload, { proof = 'test-proof', headers, remoteAddress } = {}) {
    return app.inject({
      method: 'POST',
      url,
      payload,
      remoteAddress,
      headers: {
        'content-type': 'application/json',
        ...(proof !== null && { authorization: `Bearer ${proof}` }),
        ...headers,
      },
    });
  }

  function postChat(options) {
    return postRequest('/v1/chat', CHAT_REQUEST, options);
  }

  return { app, modelServer, verifyPurchase, logLines, postRequest, postChat };
}

/** Sends a chat request over a real keep-alive connection. */
export function fetchChat(relayUrl, signal) {
  return fetch(`${relayUrl}/v1/chat`, {
    method: 'POST',
    headers: { authorization: 'Bearer test-proof', 'content-type': 'application/json' },
    body: JSON.stringify(CHAT_REQUEST),
    signal,
  });
}
