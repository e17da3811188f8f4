import { STEPPER_LENGTHS } from '../../test/fixtures/cycles';
import { areLengthsValid } from './cycleLengths';

it('rejects only periodLength 10 with cycleLength 21 among the stepper values', () => {
  expect(STEPPER_LENGTHS.filter((lengths) => !areLengthsValid(lengths))).toEqual([
    { cycleLength: 21, periodLength: 10 },
  ]);
});
