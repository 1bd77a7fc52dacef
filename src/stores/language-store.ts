import { changeLanguage } from 'i18next';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/adapters/device-storage';
import { DEFAULT_LANGUAGE, type Language } from '@/lib/language';

export const useLanguageStore = create<{ language: Language }>()(
  persist(() => ({ language: DEFAULT_LANGUAGE }), {
    name: 'language',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export function setLanguage(language: Language): void {
  useLanguageStore.setState({ language });
  void changeLanguage(language);
}
