import { SETUP_INPUT } from '../../../test/fixtures/setupInput';
import { createPhone, launchStore, startStore } from '../../../test/startStore';

function getProfile(app) {
  return app.getTables().profile[0];
}

describe('completeSetup', () => {
  it('takes the language from the phone', async () => {
    const phone = await createPhone({ entries: {} });
    phone.deviceLocale.getLanguageTags = () => ['de-AT'];
    const app = await launchStore(phone);

    await app.actions.completeSetup(SETUP_INPUT);

    expect(getProfile(app).language).toBe('de');
  });

  it('stores a blank name as null', async () => {
    const app = await startStore({ entries: {} });

    await app.actions.completeSetup({ ...SETUP_INPUT, typedName: '  ' });

    expect(getProfile(app).partnerName).toBeNull();
  });

  it('cannot change the consent of an existing profile', async () => {
    const app = await startStore({ profile: { aiConsent: 'declined' } });

    await app.actions.completeSetup({ ...SETUP_INPUT, aiConsent: 'granted' });

    expect(getProfile(app).aiConsent).toBe('declined');
  });

  it('creates a new installId after "Delete all data"', async () => {
    const app = await startStore({ entries: {} });
    await app.actions.completeSetup(SETUP_INPUT);
    const { installId } = getProfile(app);

    await app.actions.deleteAllData();
    await app.actions.completeSetup(SETUP_INPUT);

    expect(getProfile(app).installId).not.toBe(installId);
  });
});

describe('updateProfile', () => {
  it('rejects lengths that the next launch could not read', async () => {
    const app = await startStore({ profile: { periodLength: 10 } });

    await expect(app.actions.updateProfile({ cycleLength: 21 })).rejects.toThrow();
    expect(getProfile(app).cycleLength).toBe(28);
  });

  it('keeps both of two concurrent changes', async () => {
    const app = await startStore();

    await Promise.all([
      app.actions.updateProfile({ notifyTime: '21:00' }),
      app.actions.updateProfile({ appearance: 'dark' }),
    ]);

    expect(getProfile(app)).toMatchObject({ notifyTime: '21:00', appearance: 'dark' });
  });

  it.each([
    [{ cycleLength: 30 }, null],
    [{ cycleLength: 28, periodLength: 6 }, '2026-07-01'],
  ])('with %j leaves overdueConfirmedDate %s', async (changes, expected) => {
    const app = await startStore({ profile: { overdueConfirmedDate: '2026-07-01' } });

    await app.actions.updateProfile(changes);

    expect(getProfile(app).overdueConfirmedDate).toBe(expected);
  });
});

describe('the partnerNames table', () => {
  it('receives the name from Setup', async () => {
    const app = await startStore({ entries: {} });

    await app.actions.completeSetup({ ...SETUP_INPUT, typedName: 'Maya' });

    expect(app.getTables().partnerNames).toEqual([{ name: 'Maya' }]);
  });
});

describe('renamePartner', () => {
  it('keeps each former name once', async () => {
    const app = await startStore({ profile: { partnerName: 'Maya' } });

    for (const name of ['May', 'Maya', 'Mia']) {
      await app.actions.renamePartner(name);
    }

    expect(app.getTables().partnerNames.map(({ name }) => name)).toEqual(['Maya', 'May', 'Mia']);
  });
});

describe('"Not yet"', () => {
  const now = '2026-07-01T09:00Z';

  it('keeps today in the PMS zone', async () => {
    const app = await startStore({ now });

    await app.actions.confirmOverdue();

    expect(app.getTodayTip()).toMatchObject({ cycleDay: 31, zone: 'pms' });
  });

  it.each([null, '2026-06-30'])(
    'is undone to the earlier answer %s, also after two taps',
    async (overdueConfirmedDate) => {
      const app = await startStore({ now, profile: { overdueConfirmedDate } });
      await Promise.all([app.actions.confirmOverdue(), app.actions.confirmOverdue()]);

      await app.actions.undoOverdueConfirmation();

      expect(getProfile(app).overdueConfirmedDate).toBe(overdueConfirmedDate);
    },
  );
});
