import i18next from 'i18next';
import { z } from 'zod';

import { fr } from './fr';

const codedErrorSchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).nullish(),
});

const keysByCode = new Map(
  Object.entries(fr).flatMap(([namespace, { errors }]) =>
    Object.keys(errors).map((code) => [code, `${namespace}:errors.${code}`]),
  ),
);

/**
 * Returns the user's message for any thrown value. `error.code` selects an entry in the `errors`
 * object of any namespace, and `error.details` supplies its interpolation values.
 */
export function translateError(error: unknown, language = i18next.language): string {
  const unknownMessage = i18next.t('errors.unknown', { lng: language });
  const { data } = codedErrorSchema.safeParse(error);
  const key = data && keysByCode.get(data.code);
  if (!key) return unknownMessage;
  return i18next.t(key, {
    lng: language,
    replace: data.details ?? {},
    defaultValue: unknownMessage,
  });
}
