import { ROW_SCHEMAS, TABLE_NAMES } from '@store/persistence/tables';

import { FORMAT_1_PHONE, FORMAT_1_ROWS } from '../fixtures/storedData';
import { createPhone, loadStore } from '../startStore';

async function openDataSet() {
  const app = await loadStore(await createPhone(FORMAT_1_PHONE));
  await app.actions.loadChats();
  return app;
}

describe('the stored data set of format 1', () => {
  it('opens with every row and field', async () => {
    const app = await openDataSet();

    expect(app.getTables()).toEqual(FORMAT_1_ROWS);
  });

  it('opens without a write', async () => {
    const app = await openDataSet();

    expect(app.phone.storage.entries).toEqual(FORMAT_1_PHONE.entries);
  });

  it('gives the cycle day that it was stored with', async () => {
    const app = await openDataSet();

    expect(app.getTodayTip()).toMatchObject({ cycleDay: 31, zone: 'pms', language: 'es' });
  });

  it.each(TABLE_NAMES)('contains every field of %s', (name) => {
    expect(new Set(FORMAT_1_ROWS[name].flatMap(Object.keys))).toEqual(
      new Set(Object.keys(ROW_SCHEMAS[name].shape)),
    );
  });
});
