import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/use-error-message';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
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
