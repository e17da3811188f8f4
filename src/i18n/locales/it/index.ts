import 'moment/locale/it';

import tips from './tips.json';
import ui from './ui.json';

export default { nativeName: 'Italiano', momentLocale: 'it', ui, tips };
