import type { ParseKeys } from 'i18next';
import { catalogs } from './catalogs';

/**
 * Finds `<feature>.<group>.<name>` in whichever feature's catalog has it. Each feature translates its own
 * error codes under `errors`, and names its own endpoints' outbox entries under `outboxTitles`.
 */
export function findFeatureKey(group: 'errors' | 'outboxTitles', name: string): ParseKeys | undefined {
  const features = Object.entries(catalogs.vi as Record<string, Partial<Record<typeof group, object>>>);
  const feature = features.find(([, texts]) => Object.hasOwn(texts[group] ?? {}, name));
  return feature && (`${feature[0]}.${group}.${name}` as ParseKeys);
}
