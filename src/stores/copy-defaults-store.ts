import { create } from 'zustand';

import type { CardLanguage, Condition } from '@/api';

export interface CopyDefaults {
  condition: Condition;
  language: CardLanguage;
}

/** The attributes of a copy that is added in one tap. They last until the app closes. */
export const useCopyDefaultsStore = create<CopyDefaults>(() => ({
  condition: 'NM',
  language: 'fr',
}));
