import tips from './tips.json';
import ui from './ui.json';

export default { nativeName: 'English', momentLocale: 'en', ui, tips };
