import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import backupStrings from './en/backup.json';
import captureStrings from './en/capture.json';
import commonStrings from './en/common.json';
import detailsStrings from './en/details.json';
import documentStrings from './en/document.json';
import exportStrings from './en/export.json';
import libraryStrings from './en/library.json';
import lockStrings from './en/lock.json';
import remindersStrings from './en/reminders.json';
import scanStrings from './en/scan.json';
import searchStrings from './en/search.json';
import settingsStrings from './en/settings.json';

const en = {
  backup: backupStrings,
  capture: captureStrings,
  common: commonStrings,
  details: detailsStrings,
  document: documentStrings,
  export: exportStrings,
  library: libraryStrings,
  lock: lockStrings,
  reminders: remindersStrings,
  scan: scanStrings,
  search: searchStrings,
  settings: settingsStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
