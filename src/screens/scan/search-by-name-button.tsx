import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';

export function SearchByNameButton({ variant = 'text' }: { variant?: 'text' | 'primary' }) {
  const { t } = useTranslation('scan');
  return (
    <Button
      variant={variant}
      icon="search"
      label={t('searchByName')}
      onPress={() => router.push('/cards/add')}
    />
  );
}
