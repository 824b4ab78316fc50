import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as account from './en/account';
import * as common from './en/common';
import * as insights from './en/insights';
import * as leagues from './en/leagues';
import * as players from './en/players';
import * as pro from './en/pro';
import * as trades from './en/trades';

const translation = {
  ...common,
  ...players,
  ...trades,
  ...account,
  ...leagues,
  ...insights,
  ...pro,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

/** Translates outside components. Components call `useTranslation`. */
export const { t } = i18next;
