import { CHAT_REQUEST, CHAT_RESPONSE, createCompletion } from '../test/fixtures';
import { respondWith } from '../test/LoopbackServer';
import { startTestRelay } from '../test/startTestRelay';

const CLIENT = { proof: 'secret-proof', remoteAddress: '203.0.113.7' };
const MESSAGE = CHAT_REQUEST.messages[0].body;
const PRIVATE_VALUES = [
  CLIENT.proof,
  CLIENT.remoteAddress,
  CHAT_REQUEST.installId,
  CHAT_REQUEST.favourites[0],
  MESSAGE,
  CHAT_RESPONSE.approach,
  'test-api-key',
];

function findPrivateValues(text) {
  return PRIVATE_VALUES.filter((value) => text.includes(value));
}

function getLogEntries(relay) {
  return relay.logLines.map((line) => JSON.parse(line));
}

it('logs the route, status and duration of a request', async () => {
  const relay = await startTestRelay();

  await relay.postChat();

  expect(getLogEntries(relay)).toMatchObject([
    { method: 'POST', route: '/v1/chat', statusCode: 200, durationMs: expect.any(Number) },
  ]);
});

it.each([
  ['a valid request', '/v1/chat', CHAT_REQUEST],
  ['an unknown field', '/v1/chat', { ...CHAT_REQUEST, [MESSAGE]: true }],
  ['invalid JSON', '/v1/chat', MESSAGE],
  ['a query string', `/v1/chat?id=${CHAT_REQUEST.installId}`, CHAT_REQUEST],
  ['an unknown path', `/${CHAT_REQUEST.installId}`, CHAT_REQUEST],
  ['a malformed path', `/${CHAT_REQUEST.installId}%`, CHAT_REQUEST],
])('logs no private value for %s', async (_description, url, payload) => {
  const relay = await startTestRelay();

  await relay.postRequest(url, payload, CLIENT);

  expect(relay.logLines).not.toEqual([]);
  expect(findPrivateValues(relay.logLines.join())).toEqual([]);
});

it.each([
  ['an error', respondWith(401, { error: { message: `test-api-key: ${MESSAGE}` } })],
  ['a refusal', respondWith(200, createCompletion(null, { message: { refusal: MESSAGE } }))],
  ['invalid output', respondWith(200, createCompletion(null, { message: { content: MESSAGE } }))],
])('neither logs nor returns the text of %s from the model', async (_description, handler) => {
  const relay = await startTestRelay();
  relay.modelServer.handler = handler;

  const response = await relay.postChat(CLIENT);

  expect(findPrivateValues(relay.logLines.join() + response.body)).toEqual([]);
});

it('logs only the type and stack frames of an unexpected error', async () => {
  const relay = await startTestRelay();
  const error = Object.assign(new TypeError(`${MESSAGE}\n    at ${CLIENT.proof}`), CLIENT);
  relay.verifyPurchase.mockRejectedValue(error);

  const response = await relay.postChat(CLIENT);

  expect(getLogEntries(relay)[0]).toMatchObject({
    code: 'internal_error',
    err: { type: 'TypeError', stack: expect.stringContaining('logging.test.ts') },
  });
  expect(findPrivateValues(relay.logLines.join() + response.body)).toEqual([]);
});

it.each(['info', 'error'])('logs a report as one JSON value at LOG_LEVEL %s', async (level) => {
  const relay = await startTestRelay({ environment: { LOG_LEVEL: level } });
  const text = 'A reply with %s\n{"level":60,"msg":"forged"}';

  await relay.postRequest('/v1/report', { text }, CLIENT);

  expect(getLogEntries(relay)).toMatchObject([{ reportedText: text }, { statusCode: 204 }]);
  expect(findPrivateValues(relay.logLines.join())).toEqual([]);
});
