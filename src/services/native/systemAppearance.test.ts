import { Appearance } from 'react-native';

import { systemAppearance } from './systemAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('passes appearance %s to the system as %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemAppearance.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});
