import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CorrectionTarget } from '@/api';
import { IconButton } from '@/components/icon-button';

export function CorrectionButton(params: { targetType: CorrectionTarget; targetId: string }) {
  const { t } = useTranslation('corrections');
  return (
    <IconButton
      icon="create-outline"
      accessibilityLabel={t('form.title')}
      onPress={() => router.push({ pathname: '/corrections/new', params })}
    />
  );
}
