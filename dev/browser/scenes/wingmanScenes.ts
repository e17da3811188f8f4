import { createThread, type FailureCause } from '@domain/chat';

import { createFullChats } from '../../sampleData/largeDataSet';
import { createUserMessage } from '../../sampleData/rows';
import type { Scene, SceneDriver } from '../Scene';
import { CHATS } from './sampleTables';

function openWingman({ pressControls }: SceneDriver): Promise<void> {
  return pressControls('tab.wingman');
}

async function openThread(driver: SceneDriver, title = 'She said'): Promise<void> {
  await openWingman(driver);
  await driver.page.getByRole('button', { name: title }).first().click();
}

async function typeFollowUp(
  driver: SceneDriver,
  text = 'She’s still quiet this morning',
): Promise<void> {
  await openThread(driver);
  await driver.typeText(text);
}

function createFailureScene(name: string, causes: FailureCause[]): Scene {
  const chatMessages = causes.map((failureCause) =>
    createUserMessage('thread', 'She said she’s fine', {
      id: failureCause,
      status: 'failed',
      failureCause,
    }),
  );
  const chatThreads = chatMessages.slice(0, 1).map(createThread);
  return { name, isPremium: true, tables: { chatThreads, chatMessages }, runSteps: openThread };
}

/** Returns a scene that runs `openSteps` with saved chats, then presses the controls of `keys`. */
function createThreadScene(
  name: string,
  openSteps: (driver: SceneDriver) => Promise<void>,
  ...keys: Parameters<SceneDriver['pressControls']>
): Scene {
  return {
    name,
    isPremium: true,
    tables: CHATS,
    async runSteps(driver) {
      await openSteps(driver);
      await driver.pressControls(...keys);
    },
  };
}

export const WINGMAN_SCENES: Scene[] = [
  { name: 'wingman-empty', isPremium: true, runSteps: openWingman },
  { name: 'wingman-threads', isPremium: true, tables: CHATS, runSteps: openWingman },
  { name: 'wingman-locked', profile: { aiConsent: 'declined' }, runSteps: openWingman },
  { name: 'wingman-paywall', runSteps: openWingman },
  { name: 'wingman-expired', tables: CHATS, runSteps: openWingman },
  {
    name: 'wingman-newer-version',
    rawEntries: { chatMessages: '{"version":2}' },
    runSteps: openWingman,
  },
  createThreadScene('thread-new', openWingman, 'wingman.newChat'),
  createThreadScene('thread', openThread),
  createThreadScene('thread-long', (driver) => openThread(driver, 'She has cramps')),
  createThreadScene('thread-copied', openThread, 'wingman.copy'),
  createThreadScene('thread-typing', typeFollowUp, 'wingman.send'),
  createThreadScene('thread-too-long', (driver) =>
    typeFollowUp(driver, 'We talked for hours. '.repeat(49)),
  ),
  createThreadScene('thread-discard', typeFollowUp, 'common.back'),
  createThreadScene('thread-report', openThread, 'wingman.report'),
  createThreadScene('thread-options', openThread, 'wingman.options'),
  createThreadScene('thread-delete', openThread, 'wingman.options', 'wingman.deleteChat'),
  {
    ...createThreadScene('thread-storage-full', typeFollowUp, 'wingman.send'),
    tables: createFullChats(),
  },
  { ...createThreadScene('thread-expired', openThread), isPremium: false },
  createFailureScene('thread-network-failures', ['offline', 'unreachable', 'timeout', 'busy']),
  createFailureScene('thread-other-failures', [
    'invalidReply',
    'interrupted',
    'refused',
    'unauthorized',
  ]),
  createThreadScene('help', openThread, 'wingman.options', 'help.title'),
];
