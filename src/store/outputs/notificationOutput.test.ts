import { createFavourite } from '../../../dev/sampleData/rows';
import { flushTasks, restartStore, startStore } from '../../../test/startStore';

async function getScheduledText(app) {
  await flushTasks();
  return app
    .getScheduledNotifications()
    .map(({ title, body }) => `${title} ${body}`)
    .join('\n');
}

async function resumeWithPermission({ phone }, permission) {
  phone.appLifecycle.runInBackground(() => phone.notifier.state.setState(permission));
  await flushTasks();
}

describe('the reminders', () => {
  it('never contain the name of the partner', async () => {
    const app = await startStore({ profile: { partnerName: 'Maya' } });

    expect(app.getScheduledNotifications()).toHaveLength(7);
    expect(await getScheduledText(app)).not.toContain('Maya');
  });

  it('follow a logged start', async () => {
    const app = await startStore({ now: '2026-06-27T09:00Z' });

    await app.actions.logPeriodStart('2026-06-27');
    await flushTasks();

    expect(app.getScheduledNotifications()[0]).toMatchObject({
      id: 'reminder-2026-06-28',
      body: expect.stringMatching(/^Period · Day 2: /),
    });
  });

  it('follow a local choice for a day whose reminder is pending', async () => {
    const app = await startStore({ profile: { notifyTime: '21:00' } });

    await app.actions.chooseAnotherLocalTip();
    await flushTasks();

    expect(app.getScheduledNotifications()[0].body).toContain(app.getTodayTip().text);
  });

  it('drop a deleted favourite', async () => {
    const favourite = createFavourite('rooibos', 'drink');
    const app = await startStore({ tables: { favourites: [favourite] } });
    expect(await getScheduledText(app)).toContain('rooibos');

    await app.actions.deleteFavourite(favourite.id);

    expect(await getScheduledText(app)).not.toContain('rooibos');
  });

  it('stay seven when notifyTime moves past the current time', async () => {
    const app = await startStore();

    await app.actions.updateProfile({ notifyTime: '21:00' });
    await flushTasks();

    expect(app.getScheduledNotifications().map(({ date }) => date.getHours())).toEqual(
      Array(7).fill(21),
    );
  });

  it('are cancelled when the user turns them off', async () => {
    const app = await startStore();

    await app.actions.updateProfile({ notifyEnabled: false });
    await flushTasks();

    expect(app.getScheduledNotifications()).toEqual([]);
  });

  it('follow the system permission on foreground', async () => {
    const app = await startStore();

    await resumeWithPermission(app, { status: 'denied' });
    expect(app.getScheduledNotifications()).toEqual([]);

    await resumeWithPermission(app, { status: 'granted' });
    expect(app.getScheduledNotifications()).toHaveLength(7);
  });

  it('are scheduled again when the exact alarm permission changes', async () => {
    const app = await startStore();
    const scheduleSpy = jest.spyOn(app.phone.notifier, 'schedule');

    await resumeWithPermission(app, { isExactTimeAllowed: false });

    expect(scheduleSpy).toHaveBeenCalledTimes(7);
  });

  it('leave a delivered notification in place at the next launch', async () => {
    const app = await startStore();
    app.phone.clock.setNow(new Date('2026-06-11T09:00Z'));

    await restartStore(app);

    expect(app.phone.notifier.state.getState().delivered).toHaveLength(1);
  });
});
