import { CHAT_RESPONSE, FakeRelayServer, TIP_RESPONSE } from '../../test/FakeRelayServer';
import { createRelayClient } from './relayClient';

const TIP_REQUEST = { language: 'en', zone: 'pms', cycleDay: 26, favourites: ['hot tea'] };
const CHAT_REQUEST = {
  ...TIP_REQUEST,
  installId: '7d1c0a52-6b3e-4f0a-9c55-2f8e4b7a1d90',
  messages: [{ role: 'user', body: 'She went to bed early' }],
};

let relay;
let controller;

beforeEach(async () => {
  relay = await FakeRelayServer.start();
  controller = new AbortController();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await relay.stop();
});

function createClient(options = {}) {
  return createRelayClient({ relayUrl: relay.url, purchaseProof: 'proof', ...options });
}

function requestReply(options) {
  return createClient(options).requestReply(CHAT_REQUEST, controller.signal);
}

describe('a successful request', () => {
  it.each([
    ['requestReply', '/v1/chat', CHAT_REQUEST, { ok: true, data: CHAT_RESPONSE }],
    ['requestTip', '/v1/tip', TIP_REQUEST, { ok: true, data: TIP_RESPONSE }],
    ['sendReport', '/v1/report', { text: 'A reply' }, { ok: true }],
  ])('of %s posts its body to %s', async (method, path, body, expected) => {
    const result = await createClient()[method](body, controller.signal);

    expect(result).toMatchObject(expected);
    expect(relay.requests).toEqual([expect.objectContaining({ path, body })]);
  });

  it.each([
    ['proof', 'Bearer proof'],
    [null, undefined],
  ])('with purchaseProof %s has the Authorization header %s', async (purchaseProof, expected) => {
    await requestReply({ purchaseProof });

    expect(relay.requests[0].headers.authorization).toBe(expected);
  });

  it('neither sends nor stores cookies', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await requestReply();

    expect(fetchSpy.mock.calls[0][0].credentials).toBe('omit');
  });
});

describe('the failure cause', () => {
  it.each([
    [400, 'invalidReply'],
    [401, 'unauthorized'],
    [413, 'invalidReply'],
    [422, 'refused'],
    [429, 'busy'],
    [500, 'busy'],
    [502, 'busy'],
    [503, 'busy'],
    [504, 'timeout'],
  ])('of status %i is %s', async (status, cause) => {
    relay.refuseWithStatus(status);

    expect(await requestReply()).toEqual({ ok: false, cause });
  });

  it('of status 502 with code invalid_model_reply is invalidReply', async () => {
    relay.refuseWithStatus(502, 'invalid_model_reply');

    expect(await requestReply()).toEqual({ ok: false, cause: 'invalidReply' });
  });

  it.each([
    ['a missing field', { approach: 'Listen.' }],
    ['a blank field', { ...CHAT_RESPONSE, sayLine: ' ' }],
    ['a field of the wrong type', { ...CHAT_RESPONSE, approach: 1 }],
    ['an oversized field', { ...CHAT_RESPONSE, approach: 'a'.repeat(1000) }],
    ['null', null],
  ])('of a body with %s is invalidReply', async (_, body) => {
    relay.replyWithJson(body);

    expect(await requestReply()).toEqual({ ok: false, cause: 'invalidReply' });
  });

  it('of truncated JSON is invalidReply', async () => {
    relay.replyWithInvalidJson();

    expect(await requestReply()).toEqual({ ok: false, cause: 'invalidReply' });
  });

  it('of a dropped connection is unreachable', async () => {
    relay.goOffline();

    expect(await requestReply()).toEqual({ ok: false, cause: 'unreachable' });
  });

  it('of a reply that takes longer than timeoutMs is timeout', async () => {
    relay.holdReplies();

    expect(await requestReply({ timeoutMs: 1 })).toEqual({ ok: false, cause: 'timeout' });
  });
});

it('resolves to a failure when the signal aborts a request in flight', async () => {
  relay.holdReplies();
  const result = requestReply();
  await relay.waitForRequestCount(1);

  controller.abort();

  expect(await result).toMatchObject({ ok: false });
});

it('sends nothing with a signal that has already aborted', async () => {
  controller.abort();

  await requestReply();

  expect(relay.requests).toEqual([]);
});
