import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/components/skeleton';
import { useStore } from '@/services/stores/store-queries';

import { ReportForm, ReportHeader } from './report-form';

/** If the store cannot be loaded, the form still opens, and the user picks one. */
function StoreReportForm({ storeId }: { storeId: string }) {
  const { data, isLoading } = useStore(storeId);
  // A later attempt to load the store must not replace a form that has input.
  const [isFormShown, setIsFormShown] = useState(false);
  if (!isLoading && !isFormShown) setIsFormShown(true);

  if (!isFormShown) {
    return (
      <Screen header={<ReportHeader />}>
        <ListSkeleton />
      </Screen>
    );
  }
  return <ReportForm initialStore={data ?? null} />;
}

export function ReportScreen() {
  const { storeId } = useLocalSearchParams<{ storeId?: string }>();
  return storeId ? <StoreReportForm storeId={storeId} /> : <ReportForm initialStore={null} />;
}
