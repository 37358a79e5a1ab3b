import {createInstance} from 'i18next';
import * as namespaces from './index';
import {deriveWording, WORDINGS} from './wording';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'junior',
  defaultNS: 'common',
  initAsync: false,
  interpolation: {escapeValue: false},
  resources: Object.fromEntries(
    WORDINGS.map(wording => [wording, deriveWording(namespaces, wording)]),
  ),
});
