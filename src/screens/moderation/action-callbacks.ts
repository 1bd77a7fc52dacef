import { useErrorMessage } from '@/hooks/use-error-message';
import { showToast } from '@/stores/toast-store';

/** The callbacks of an action that has no form in which to show its result. */
export function useToastCallbacks(successMessage: string) {
  const getErrorMessage = useErrorMessage();
  return {
    onSuccess: () => showToast({ message: successMessage }),
    onError: (error: Error) => showToast({ tone: 'danger', message: getErrorMessage(error) }),
  };
}

/** The callbacks of a form in a sheet, which shows its own error. */
export function createSheetCallbacks(successMessage: string, closeSheet: () => void) {
  return {
    onSuccess() {
      closeSheet();
      showToast({ message: successMessage });
    },
  };
}
