import SystemClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

it('writes text to the system clipboard', () => {
  clipboard.setText('Want some tea?');
  expect(SystemClipboard.setString).toHaveBeenCalledWith('Want some tea?');
});
