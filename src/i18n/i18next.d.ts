import type englishUi from './locales/en/ui.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishUi };
  }
}
