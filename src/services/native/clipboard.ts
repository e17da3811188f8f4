import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '@services/Clipboard';

export const clipboard: Clipboard = {
  setText: (text) => SystemClipboard.setString(text),
};
