import NativeWidgetStorage from './specs/NativeWidgetStorage';
import { widgetStorage } from './widgetStorage';

jest.mock('./specs/NativeWidgetStorage', () => ({
  writeSnapshot: jest.fn(),
  clearSnapshot: jest.fn(),
}));

it('writes the snapshot as JSON', async () => {
  await widgetStorage.writeSnapshot({ cycleDay: 4, zone: 'period' });
  expect(NativeWidgetStorage.writeSnapshot).toHaveBeenCalledWith('{"cycleDay":4,"zone":"period"}');
});

it('rejects when the write fails', async () => {
  NativeWidgetStorage.writeSnapshot.mockRejectedValueOnce(new Error('Disk full'));
  await expect(widgetStorage.writeSnapshot({ cycleDay: 4 })).rejects.toThrow('Disk full');
});

it('clears the snapshot', async () => {
  await widgetStorage.clearSnapshot();
  expect(NativeWidgetStorage.clearSnapshot).toHaveBeenCalledTimes(1);
});
