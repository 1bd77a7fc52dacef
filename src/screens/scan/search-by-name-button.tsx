import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';

export function SearchByNameButton() {
  const { t } = useTranslation('scan');
  return (
    <Button
      variant="text"
      icon="search"
      label={t('searchByName')}
      onPress={() => router.push('/cards/add')}
    />
  );
}
