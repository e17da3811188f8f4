import { getStartDates } from '@domain/periodStart';
import { getPartnerData } from '@store/selectors';

import { MemoryStorage } from '../../dev/MemoryStorage';
import { createChats, createFavourite } from '../../dev/sampleData/rows';
import { createRange } from '../fixtures/cycles';
import { SETUP_INPUT } from '../fixtures/setupInput';
import { AI_ALLOWED, createPhone, flushTasks, launchStore } from '../startStore';
import { FaultyStorage } from './FaultyStorage';

const TEA = createFavourite('hot tea', 'drink');

/** `stages` lists, in order, every valid result of `selectData` from before to after `run`. */
const OPERATIONS = [
  {
    name: 'Setup',
    options: { entries: {} },
    run: (actions) => actions.completeSetup(SETUP_INPUT),
    selectData: ({ profile, periodStarts }) => [
      profile[0]?.partnerName,
      ...getStartDates(periodStarts),
    ],
    stages: [[undefined], ['Maya', '2026-06-07']],
  },
  {
    name: 'Log period',
    options: { now: '2026-07-01T09:00Z', profile: { overdueConfirmedDate: '2026-06-30' } },
    run: (actions) => actions.logPeriodStart('2026-07-01'),
    selectData: ({ profile, periodStarts }) => [
      profile[0].overdueConfirmedDate,
      ...getStartDates(periodStarts),
    ],
    stages: [
      ['2026-06-30', '2026-06-01'],
      [null, '2026-06-01', '2026-07-01'],
    ],
  },
  {
    name: 'editing a favourite',
    options: { tables: { favourites: [TEA, createFavourite('tulips', 'other')] } },
    run: (actions) => actions.saveFavourite({ ...TEA, label: 'mint tea' }),
    selectData: ({ favourites }) => favourites.map(({ label }) => label),
    stages: [
      ['hot tea', 'tulips'],
      ['mint tea', 'tulips'],
    ],
  },
  {
    name: 'sending a message',
    options: { ...AI_ALLOWED, tables: createChats([['Earlier']]) },
    run: (actions) => actions.sendMessage('new-thread', 'Hello'),
    selectData: ({ chatThreads, chatMessages }) => [
      ...chatThreads.map(({ title }) => title),
      ...chatMessages.map(({ status }) => status),
    ],
    stages: [
      ['Earlier', 'sent', 'sent'],
      ['Earlier', 'Hello', 'sent', 'sent', 'pending'],
      ['Earlier', 'Hello', 'sent', 'sent', 'sent', 'sent'],
    ],
  },
  {
    name: 'Delete all data',
    options: { isPremium: true, tables: { favourites: [TEA], ...createChats([['Earlier']]) } },
    run: (actions) => actions.deleteAllData(),
    selectData: (tables) => Object.keys(tables).filter((name) => tables[name].length > 0),
    stages: [
      [
        'profile',
        'periodStarts',
        'favourites',
        'dailyTips',
        'entitlement',
        'chatThreads',
        'chatMessages',
      ],
      [],
    ],
  },
];

/** Runs `operation` with `fault`, then launches the app again on what the storage holds. */
async function runTrial(operation, fault) {
  const phone = await createPhone(operation.options);
  const storage = new FaultyStorage(phone.storage.entries);
  const app = await launchStore({ ...phone, storage });
  let isConfirmed = false;

  async function runOperation() {
    const [result] = await Promise.allSettled([operation.run(app.actions)]);
    isConfirmed = result.status === 'fulfilled';
    await app.waitForReplies();
    await flushTasks();
  }

  function getStageIndex(tables) {
    const data = operation.selectData(tables);
    expect(operation.stages).toContainEqual(data);
    return operation.stages.map(String).indexOf(String(data));
  }

  await Promise.race([storage.injectFault(fault), runOperation()]);
  app.terminate();
  const restartedApp = await launchStore({ ...phone, storage: new MemoryStorage(storage.entries) });
  return {
    callCount: storage.callCount,
    isConfirmed,
    shownStageIndex: getStageIndex(app.getTables()),
    restartedStageIndex: getStageIndex(restartedApp.getTables()),
    restartedApp,
  };
}

/** Returns one trial for each storage call that `operation` causes. */
async function runTrials(operation, kind) {
  const { callCount } = await runTrial(operation, null);
  expect(callCount).toBeGreaterThan(0);
  return Promise.all(
    createRange(1, callCount).map((callNumber) => runTrial(operation, { kind, callNumber })),
  );
}

describe.each(OPERATIONS)('$name', (operation) => {
  const trials = {};

  beforeAll(async () => {
    trials.failure = await runTrials(operation, 'failure');
    trials.termination = await runTrials(operation, 'termination');
  });

  it('is complete after a restart without a fault', async () => {
    const { restartedStageIndex } = await runTrial(operation, null);

    expect(restartedStageIndex).toBe(operation.stages.length - 1);
  });

  it('shows the same data before and after a restart when any call fails', () => {
    for (const trial of trials.failure) {
      expect(trial.restartedStageIndex).toBe(trial.shownStageIndex);
    }
  });

  it('loses nothing that was shown when the app ends after any call', () => {
    for (const trial of trials.termination) {
      expect(trial.restartedStageIndex).toBeGreaterThanOrEqual(trial.shownStageIndex);
    }
  });

  describe.each(['failure', 'termination'])('with a %s at each storage call', (kind) => {
    it('never confirms a change that the restart lacks', () => {
      expect(trials[kind]).not.toContainEqual(
        expect.objectContaining({ isConfirmed: true, restartedStageIndex: 0 }),
      );
    });

    it('restarts without an error or a recovery', () => {
      for (const { restartedApp } of trials[kind]) {
        expect(restartedApp.getState()).toMatchObject({
          loadStatus: { core: 'ready', chat: 'ready' },
          hasRecoveredData: false,
        });
      }
    });

    it('restarts with reminders, a widget snapshot and stored keys only if it is set up', () => {
      for (const { restartedApp } of trials[kind]) {
        const isSetUp = getPartnerData(restartedApp.getTables()) !== null;

        expect(restartedApp.getScheduledNotifications()).toHaveLength(isSetUp ? 7 : 0);
        expect(restartedApp.getWidgetSnapshot() !== null).toBe(isSetUp);
        expect(Object.keys(restartedApp.phone.storage.entries).length > 0).toBe(isSetUp);
      }
    });
  });
});
