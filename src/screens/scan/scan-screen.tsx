import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanMode } from '@/api';
import { Banner } from '@/components/banner';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import { useScanUpload, type ScanRequest } from '@/services/scans/use-scan-upload';

import { CaptureView } from './capture-view';
import type { Addition } from './results-footer';
import { ResultsView } from './results-view';
import { createResults, type ScanResult } from './scan-results';
import { UploadView } from './upload-view';

const ADDITION_ROUTES = { binder: '/binder', wants: '/binder?view=wants' } as const;

export function ScanScreen() {
  const { t } = useTranslation('scan');
  const [mode, setMode] = useState<ScanMode>('page');
  const [reviewedRequest, setReviewedRequest] = useState<ScanRequest | null>(null);
  const [results, setResults] = useState<ScanResult[]>([]);
  const [isReviewing, setIsReviewing] = useState(false);
  const [addition, setAddition] = useState<Addition | null>(null);

  const upload = useScanUpload((request, cards) => {
    setReviewedRequest(request);
    setResults(createResults(cards));
    setIsReviewing(true);
    setAddition(null);
  });

  useLeaveConfirmation(
    results.some((result) => result.isSelected),
    t('leave', { returnObjects: true }),
  );

  function handleAdded(latestAddition: Addition) {
    setAddition(latestAddition);
    setResults(results.filter((result) => !result.isSelected));
    setIsReviewing(false);
  }

  if (upload.request) {
    return <UploadView key={upload.submittedAt} request={upload.request} upload={upload} />;
  }
  if (isReviewing && reviewedRequest && results.length > 0) {
    return (
      <ResultsView
        {...reviewedRequest}
        results={results}
        onChange={setResults}
        onAdded={handleAdded}
        onNewScan={() => setIsReviewing(false)}
      />
    );
  }

  const previousScan = (addition !== null || results.length > 0) && (
    <>
      {addition && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={t(`added.${addition.target}`, { count: addition.count })}
          action={{
            label: t('added.view'),
            onPress: () => router.dismissTo(ADDITION_ROUTES[addition.target]),
          }}
        />
      )}
      {results.length > 0 && (
        <Banner
          icon="eye-outline"
          title={t('added.remaining', { count: results.length })}
          action={{ label: t('added.review'), onPress: () => setIsReviewing(true) }}
        />
      )}
    </>
  );
  return (
    <CaptureView
      mode={mode}
      onModeChange={setMode}
      onPhoto={(photo) => upload.start({ photo, mode })}
      previousScan={previousScan}
    />
  );
}
