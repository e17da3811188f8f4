import 'moment/locale/de';

import tips from './tips.json';
import ui from './ui.json';

export default { nativeName: 'Deutsch', momentLocale: 'de', ui, tips };
