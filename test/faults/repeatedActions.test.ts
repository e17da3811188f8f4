import { getStartDates } from '@domain/periodStart';

import { createUserMessage } from '../../dev/sampleData/rows';
import { SETUP_INPUT } from '../fixtures/setupInput';
import { AI_ALLOWED, startStore } from '../startStore';

const FAILED_MESSAGE = createUserMessage('thread', 'Hello', { status: 'failed' });

function runTwice(action) {
  return Promise.all([action(), action()]);
}

describe('an action that starts twice', () => {
  it('completes Setup once', async () => {
    const app = await startStore({ entries: {} });

    await runTwice(() => app.actions.completeSetup(SETUP_INPUT));

    expect(app.getTables()).toMatchObject({
      profile: [{ partnerName: 'Maya' }],
      periodStarts: [{ startDate: '2026-06-07' }],
    });
  });

  it('logs one period start', async () => {
    const app = await startStore({ now: '2026-06-29T09:00Z' });

    await runTwice(() => app.actions.logPeriodStart('2026-06-29'));

    expect(getStartDates(app.getTables().periodStarts)).toEqual(['2026-06-01', '2026-06-29']);
  });

  it('adds one favourite', async () => {
    const app = await startStore();

    await runTwice(() =>
      app.actions.addFavourite({ category: 'food', label: 'soup', presetId: null }),
    );

    expect(app.getTables().favourites).toHaveLength(1);
  });

  it('sends one message', async () => {
    const app = await startStore(AI_ALLOWED);

    const outcomes = await runTwice(() => app.actions.sendMessage('thread', 'Hello'));
    await app.waitForReplies();

    expect(outcomes).toEqual(['saved', 'awaitingReply']);
    expect(app.phone.relay.getRequests('/v1/chat')).toHaveLength(1);
  });

  it('retries a message once', async () => {
    const app = await startStore({ ...AI_ALLOWED, tables: { chatMessages: [FAILED_MESSAGE] } });

    await runTwice(() => app.actions.retryMessage(FAILED_MESSAGE));
    await app.waitForReplies();

    expect(app.phone.relay.getRequests('/v1/chat')).toHaveLength(1);
  });
});

it('ignores a second Retry that arrives after the reply to the first', async () => {
  const app = await startStore({ ...AI_ALLOWED, tables: { chatMessages: [FAILED_MESSAGE] } });
  await app.actions.retryMessage(FAILED_MESSAGE);
  await app.waitForReplies();

  await app.actions.retryMessage(FAILED_MESSAGE);
  await app.waitForReplies();

  expect(app.getTables().chatMessages.map(({ role }) => role)).toEqual(['user', 'assistant']);
});
