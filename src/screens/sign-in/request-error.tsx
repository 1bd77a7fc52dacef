import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useErrorMessage } from '@/hooks/use-error-message';
import { ApiError, isTransientError } from '@/services/http/api-error';

/** True when the server refused the request, so that sending it again unchanged cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error);
}

/** The failure of a sign-in request, with Retry unless the server refused it. */
export function RequestError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation(['signIn', 'common']);
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      title={t('failed')}
      message={getErrorMessage(error)}
      action={isRefusal(error) ? undefined : { label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
