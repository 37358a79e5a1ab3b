import {useTranslation} from 'react-i18next';
import type * as namespaces from '../locales';
import {i18n} from '../locales/i18n';
import {getWording} from '../locales/wording';
import {useReadingLevel} from '../screens/Contexts/ReadingLevelContext';

/** Returns `t` for one locale file, in the wording of the active profile's grade. It yields markup. */
export function useText<Namespace extends keyof typeof namespaces>(
  namespace: Namespace,
) {
  const {grade} = useReadingLevel();
  return useTranslation(namespace, {i18n, lng: getWording(grade)}).t;
}
