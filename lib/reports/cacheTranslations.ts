import type { TFunction } from 'i18next';

import type { Localizer } from '@/lib/i18n/localizer';

/** Returns a localizer for one report. Its pages repeat most messages, and translating is slow. */
export function cacheTranslations(localizer: Localizer): Localizer {
  const messages: Record<string, unknown> = {};
  function getMessage(...parameters: Parameters<TFunction>): unknown {
    return (messages[JSON.stringify(parameters)] ??= localizer.t(...parameters));
  }
  return { ...localizer, t: getMessage as TFunction };
}
