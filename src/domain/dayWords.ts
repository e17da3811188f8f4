import type { Language } from '@i18n/languages';

/** Patterns for the days 1 to 31 as a date spells them out, in lower case and without accents. */
export const DAY_WORD_PATTERNS: { en: string[] } & Partial<Record<Language, string[]>> = {
  en: [
    '(?:twenty[ -]?|thirty[ -]?)?(?:first|second|third|(?:four|fif|six|seven|eigh|nin)th)',
    '(?:ten|eleven|twelf|(?:thir|four|fif|six|seven|eigh|nine)teen|twentie|thirtie)th',
  ],
  es: [
    '(?:dieci|veinti|treinta y )?(?:uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve)',
    'primero|diez|once|doce|trece|catorce|quince|veinte|treinta',
  ],
  de: [
    '(?:ers|zwei|drit|vier|funf|sechs|sieb|ach|neun|elf|zwolf)te[nr]?',
    '(?:drei|vier|funf|sech|sieb|acht|neun)?zehnte[nr]?',
    '(?:(?:ein|zwei|drei|vier|funf|sechs|sieben|acht|neun)und)?(?:zwanzig|dreissig)ste[nr]?',
  ],
  fr: [
    '(?:(?:dix|vingt)[ -])?(?:deux|trois|quatre|cinq|six|sept|huit|neuf)',
    'premier|dix|onze|douze|treize|quatorze|quinze|seize|(?:vingt|trente)(?:[ -]et[ -]un)?',
  ],
  it: [
    '(?:venti)?(?:due|tre|quattro|cinque|sei|sette|nove)|(?:un|do|tre|quattor|quin|se)dici',
    'primo|otto|dieci|diciassette|diciotto|diciannove|venti|ventuno|ventotto|trenta|trentuno',
  ],
  'pt-BR': [
    '(?:(?:vinte|trinta) e )?(?:um|dois|tres|quatro|cinco|seis|sete|oito|nove)',
    'primeiro|dez(?:esseis|essete|oito|enove)?|onze|doze|treze|(?:ca|qua)torze|quinze|vinte|trinta',
  ],
};
