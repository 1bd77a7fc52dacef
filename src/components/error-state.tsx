import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';
import { ApiError } from '@/services/http/api-error';

import { EmptyState } from './empty-state';
import { navigateBack } from './header';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState
        compact={compact}
        illustration="search"
        title={t('notFound.title')}
        message={getErrorMessage(error)}
        action={{ label: t('actions.back'), onPress: navigateBack }}
      />
    );
  }
  return (
    <EmptyState
      compact={compact}
      illustration="error"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
