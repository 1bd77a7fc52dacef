import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { Panel } from '@/components/panel';
import { ProgressBar } from '@/components/progress';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { colors } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormat } from '@/hooks/use-format';
import type { ScanRequest, ScanUpload } from '@/services/scans/use-scan-upload';

import { PhotoView } from './photo-view';
import { SearchByNameButton } from './search-by-name-button';

const SLOW_UPLOAD_MS = 8000;
const PHOTO_HEIGHT_RATIO = 0.4;

/** Remounted for each attempt, which restarts the timer of a slow upload. */
export function UploadView({ request, upload }: { request: ScanRequest; upload: ScanUpload }) {
  const { t } = useTranslation(['scan', 'common']);
  const { formatPercent } = useFormat();
  const getErrorMessage = useErrorMessage();
  const { height } = useWindowDimensions();
  const [isSlow, setIsSlow] = useState(false);
  useAndroidBack(useIsFocused(), upload.cancel);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_UPLOAD_MS);
    return () => clearTimeout(timer);
  }, []);

  const { isPending, error, progress } = upload;
  const hasNoCard = !isPending && !error;
  const isStalled = isPending && isSlow;

  return (
    <Screen
      header={
        <StackHeader
          overline={t(`modes.${request.mode}`)}
          title={t('title')}
          onBack={upload.cancel}
        />
      }
      footer={
        <>
          {(!isPending || isStalled) && <SearchByNameButton />}
          {(error !== null || isStalled) && (
            <Button
              icon="refresh"
              label={t('common:actions.retry')}
              onPress={() => upload.start(request)}
            />
          )}
          <Button
            variant={hasNoCard ? 'primary' : 'secondary'}
            label={t(isPending ? 'common:actions.cancel' : 'upload.otherPhoto')}
            onPress={upload.cancel}
          />
        </>
      }
    >
      {error && (
        <Banner tone="danger" title={t('upload.failed')} message={getErrorMessage(error)} />
      )}
      {hasNoCard && (
        <Banner
          icon="scan-outline"
          title={t('upload.noCardTitle')}
          message={t('upload.noCardMessage')}
        />
      )}
      {isStalled && (
        <Banner
          icon="time-outline"
          title={t('upload.slowTitle')}
          message={t('upload.slowMessage')}
        />
      )}
      <Panel style={styles.panel}>
        <PhotoView photo={request.photo} height={height * PHOTO_HEIGHT_RATIO} />
        {isPending && (
          <>
            <Row justify="center" aria-live="polite">
              <ActivityIndicator aria-hidden color={colors.accent} />
              <Text variant="chip" style={styles.status}>
                {progress < 1
                  ? t('upload.sending', { percent: formatPercent(Math.floor(progress * 100)) })
                  : t('upload.recognizing')}
              </Text>
            </Row>
            <ProgressBar accessibilityLabel={t('upload.progressLabel')} value={progress} max={1} />
          </>
        )}
        <Text variant="caption" align="center">
          {t('upload.privacy')}
        </Text>
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center' },
  status: { flexShrink: 1 },
});
