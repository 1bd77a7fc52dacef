import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import type { HeldCard } from '@/services/binder/binder';
import { buildDuplicateEdits } from '@/services/binder/binder-edits';
import { useCurrentUser } from '@/services/users/current-user';

import { countOfferedCopies, useBinderActions } from './use-binder-actions';

export function OfferDuplicatesChip({ heldCards }: { heldCards: HeldCard[] }) {
  const { t } = useTranslation('binder');
  const { isMinor } = useCurrentUser();
  const { offerDuplicates } = useBinderActions();
  const count = countOfferedCopies(buildDuplicateEdits(heldCards));
  if (isMinor || count === 0) return null;
  return (
    <Chip
      icon="swap-horizontal"
      label={t('set.offerDuplicates', { count })}
      onPress={() => offerDuplicates(heldCards)}
    />
  );
}
