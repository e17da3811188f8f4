import { createChats, createFavourite } from '../../sampleData/rows';

export const LONGEST_NAME = 'Maximiliane-Wilhelmina Amaryll';

export const FAVOURITES = [
  createFavourite('dark chocolate', 'food', 'darkChocolate'),
  createFavourite('hot tea', 'drink', 'hotTea'),
  createFavourite('heat pad', 'comfort', 'heatPad'),
  createFavourite('pasta', 'food', 'pasta'),
  createFavourite('long walk', 'activity', 'longWalk'),
  createFavourite('Miso ramen', 'food'),
  createFavourite('Sunflowers from the corner market stalls', 'other'),
];

export const CHATS = createChats([
  ['We argued about the washing-up and I want to make up before her parents arrive'],
  ['She has cramps and I’m away for work', 'She’s still quiet this morning', 'Should I call?'],
  ['She said she’s fine but went to bed'],
]);

export const HISTORY_DATES = [
  '2026-06-22',
  '2026-07-22',
  '2026-09-20',
  '2026-10-19',
  '2026-11-19',
  '2026-12-19',
];
