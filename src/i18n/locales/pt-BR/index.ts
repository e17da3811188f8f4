import 'moment/locale/pt-br';

import tips from './tips.json';
import ui from './ui.json';

export default { nativeName: 'Português (Brasil)', momentLocale: 'pt-br', ui, tips };
