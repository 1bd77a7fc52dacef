import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useAdapters } from '@/adapters/adapters-context';
import type { ConfirmationOptions } from '@/adapters/dialogs';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before a back button or gesture discards unsaved input. With `onBack`, going back calls it
 * instead of leaving the route, for a view that is shown within a screen.
 */
export function useLeaveConfirmation(
  hasUnsavedInput: boolean,
  text: ConfirmationOptions,
  onBack?: () => void,
): void {
  const navigation = useNavigation();
  const { dialogs } = useAdapters();
  usePreventRemove(hasUnsavedInput || onBack !== undefined, async ({ data: { action } }) => {
    if (onBack && BACK_ACTION_TYPES.includes(action.type)) onBack();
    else if (!hasUnsavedInput || (await dialogs.confirm({ ...text, isDestructive: true }))) {
      navigation.dispatch(action);
    }
  });
}
