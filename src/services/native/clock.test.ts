import { clock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-01T23:58:45Z') }));
afterEach(() => jest.useRealTimers());

function recordTicks() {
  const tickTimes = [];
  const unsubscribe = clock.onTick(() => tickTimes.push(new Date().toISOString()));
  return { tickTimes, unsubscribe };
}

it('returns the system time', () => {
  expect(clock.getNow()).toEqual(new Date('2026-06-01T23:58:45Z'));
});

it('ticks at the start of every minute', () => {
  const { tickTimes } = recordTicks();
  jest.advanceTimersByTime(120_000);
  expect(tickTimes).toEqual(['2026-06-01T23:59:00.000Z', '2026-06-02T00:00:00.000Z']);
});

it('realigns with the minute after a late tick', () => {
  const { tickTimes } = recordTicks();
  jest.setSystemTime(new Date('2026-06-02T07:00:10Z'));
  jest.advanceTimersByTime(60_000);
  expect(tickTimes).toEqual(['2026-06-02T07:00:25.000Z', '2026-06-02T07:01:00.000Z']);
});

it('stops ticking on unsubscribe', () => {
  const { tickTimes, unsubscribe } = recordTicks();
  jest.advanceTimersByTime(15_000);
  unsubscribe();
  jest.advanceTimersByTime(120_000);
  expect(tickTimes).toHaveLength(1);
});
