import de from './locales/de';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import it from './locales/it';
import ptBR from './locales/pt-BR';

/** The language registry, in the order of the language picker. Keys are BCP 47 tags. */
export const LOCALES = { en, es, de, fr, it, 'pt-BR': ptBR };

export type Language = keyof typeof LOCALES;

export const LANGUAGES = Object.keys(LOCALES) as Language[];
