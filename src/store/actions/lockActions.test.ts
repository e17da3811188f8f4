import { startStore } from '../../../test/startStore';
import { selectIsContentCovered, selectIsLocked } from '../selectors';

function startLockedStore() {
  return startStore({ profile: { appLockEnabled: true } });
}

async function startUnlockedStore() {
  const app = await startLockedStore();
  await app.actions.authenticateOwner('Unlock');
  return app;
}

describe('the app lock', () => {
  it.each([true, false])('at launch follows appLockEnabled %s', async (appLockEnabled) => {
    const app = await startStore({ profile: { appLockEnabled } });

    expect(selectIsLocked(app.getState())).toBe(appLockEnabled);
    expect(app.phone.deviceLock.state.getState().isAppSwitcherHidden).toBe(appLockEnabled);
  });

  it.each([
    ['succeeded', false],
    ['failed', true],
    ['unavailable', false],
  ])('after the result %s has isLocked %s', async (result, expected) => {
    const app = await startLockedStore();
    app.phone.deviceLock.state.setState({ result });

    await app.actions.authenticateOwner('Unlock');

    expect(selectIsLocked(app.getState())).toBe(expected);
  });

  it.each([
    [59_999, false],
    [60_000, true],
    [-1, true],
  ])('after %i ms in the background has isLocked %s', async (durationMs, expected) => {
    const { phone, getState } = await startUnlockedStore();

    phone.appLifecycle.runInBackground(() => phone.clock.advanceTime(durationMs));

    expect(selectIsLocked(getState())).toBe(expected);
  });

  it.each(['inactive', 'background'])('covers the content in state %s', async (lifecycleState) => {
    const { phone, getState } = await startUnlockedStore();

    phone.appLifecycle.setState(lifecycleState);

    expect(selectIsContentCovered(getState())).toBe(true);
  });

  it('does not count the time that a passcode prompt keeps the app in the background', async () => {
    const { phone, actions, getState } = await startLockedStore();
    phone.appLifecycle.setState('background');
    phone.clock.advanceTime(90_000);

    await actions.authenticateOwner('Unlock');
    phone.appLifecycle.setState('active');

    expect(selectIsLocked(getState())).toBe(false);
  });

  it('locks again if the app stays in the background after the prompt succeeds', async () => {
    const { phone, actions, getState } = await startLockedStore();
    phone.appLifecycle.setState('background');
    await actions.authenticateOwner('Unlock');

    phone.clock.advanceTime(60_000);
    phone.appLifecycle.setState('active');

    expect(selectIsLocked(getState())).toBe(true);
  });
});
