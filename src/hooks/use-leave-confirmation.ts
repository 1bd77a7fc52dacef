import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useAdapters } from '@/adapters/adapters-context';
import type { ConfirmationOptions } from '@/adapters/dialogs';

/** Asks before a back button or gesture discards unsaved input. */
export function useLeaveConfirmation(hasUnsavedInput: boolean, text: ConfirmationOptions): void {
  const navigation = useNavigation();
  const { dialogs } = useAdapters();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await dialogs.confirm({ ...text, isDestructive: true })) navigation.dispatch(data.action);
  });
}
