import { t } from 'i18next';

import { updateProfile, type Language } from '@/api';
import type { Feature } from '@/services/account/feature';
import type { WriteDefinition } from '@/services/outbox/write-definition';

/** The server writes alert emails in this language. */
export const languageWrite: WriteDefinition<{ language: Language }, unknown> = {
  kind: 'profile.language',
  send: (body, options) => updateProfile({ body, ...options }),
  describe: ({ language }) => ({
    title: t('profile:rows.language'),
    detail: t(`languages.${language}`),
  }),
};

export const profileFeature: Feature = { writes: [languageWrite] };
