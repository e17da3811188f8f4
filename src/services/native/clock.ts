import type { Clock } from '@services/Clock';

const MINUTE_MS = 60_000;

function getMsUntilNextMinute(): number {
  return MINUTE_MS - (Date.now() % MINUTE_MS);
}

export const clock: Clock = {
  getNow: () => new Date(),

  onTick(listener) {
    // An interval would lose its alignment whenever the system suspends the app.
    let timeout = setTimeout(handleTick, getMsUntilNextMinute());

    function handleTick(): void {
      timeout = setTimeout(handleTick, getMsUntilNextMinute());
      listener();
    }

    return () => clearTimeout(timeout);
  },
};
