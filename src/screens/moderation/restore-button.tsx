import { useTranslation } from 'react-i18next';

import type { Restriction } from '@/api';
import { Button } from '@/components/button';
import { useRemoveRestriction } from '@/services/moderation/moderation-mutations';

import { useToastCallbacks } from './action-callbacks';

interface RestoreButtonProps {
  restriction: Restriction;
  /** Names the target for screen readers. */
  name: string;
  variant: 'secondary' | 'text';
}

export function RestoreButton({ restriction, name, variant }: RestoreButtonProps) {
  const { t } = useTranslation('moderation');
  const action = restriction.type === 'account' ? 'reinstate' : 'restore';
  const mutation = useRemoveRestriction(restriction, useToastCallbacks(t(`${action}.done`)));
  const label = t(`${action}.action`);
  return (
    <Button
      variant={variant}
      label={label}
      accessibilityLabel={`${label}, ${name}`}
      loading={mutation.isPending}
      onPress={mutation.mutate}
    />
  );
}
