import { useAppSelector } from '../shared/redux/hooks';
import type { Settings } from '../shared/redux/settings/settingsSlice';

/** Selects the variant of bundled content, which is not in the catalogs. */
export function useLanguage(): Settings['language'] {
  return useAppSelector(state => state.settings.language);
}
