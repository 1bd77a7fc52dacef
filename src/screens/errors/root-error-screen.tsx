import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

/** Replaces the root layout after a render error, so it relies on none of that layout's providers. */
export function RootErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <SafeAreaProvider>
      <Screen>
        <EmptyState
          illustration="error"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => void retry() }}
        />
      </Screen>
    </SafeAreaProvider>
  );
}
