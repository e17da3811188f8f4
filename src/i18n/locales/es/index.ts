import 'moment/locale/es';

import tips from './tips.json';
import ui from './ui.json';

export default { nativeName: 'Español', momentLocale: 'es', ui, tips };
