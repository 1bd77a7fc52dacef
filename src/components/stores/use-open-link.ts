import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/theme';
import { showToast } from '@/stores/toast-store';

/** Opens a URL in the in-app browser. */
export function useOpenLink() {
  const { t } = useTranslation('stores');
  return (url: string) =>
    void openBrowserAsync(url, {
      toolbarColor: colors.surface,
      controlsColor: colors.accent,
    }).catch(() => showToast({ tone: 'danger', message: t('store.linkFailed') }));
}
