import 'moment/locale/fr';

import tips from './tips.json';
import ui from './ui.json';

export default { nativeName: 'Français', momentLocale: 'fr', ui, tips };
