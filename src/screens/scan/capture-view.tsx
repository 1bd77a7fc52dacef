import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters-context';
import type { Photo } from '@/adapters/photos';
import type { ScanMode } from '@/api';
import { zScanMode } from '@/api/zod.gen';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { Panel } from '@/components/panel';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useIsOnline } from '@/hooks/use-is-online';

import { FramingGuide } from './framing-guide';
import { SearchByNameButton } from './search-by-name-button';
import { usePhotoSource } from './use-photo-source';

interface CaptureViewProps {
  mode: ScanMode;
  onModeChange: (mode: ScanMode) => void;
  onPhoto: (photo: Photo) => void;
  /** What became of the previous scan, if there was one. */
  previousScan?: ReactNode;
}

export function CaptureView({ mode, onModeChange, onPhoto, previousScan }: CaptureViewProps) {
  const { t } = useTranslation(['scan', 'common']);
  const { systemSettings } = useAdapters();
  const isOnline = useIsOnline();
  const source = usePhotoSource(mode, onPhoto);
  const isCameraDenied = source.data?.status === 'denied';

  return (
    <Screen
      header={<StackHeader overline={t('overline')} title={t('title')} />}
      footer={
        <>
          <Button
            variant={isOnline && !isCameraDenied ? 'primary' : 'secondary'}
            icon="camera-outline"
            label={t(previousScan ? `capture.next.${mode}` : 'capture.camera')}
            loading={source.isPending && source.variables === 'camera'}
            onPress={() => source.mutate('camera')}
          />
          <Button
            variant={isOnline && isCameraDenied ? 'primary' : 'secondary'}
            icon="images-outline"
            label={t('capture.library')}
            loading={source.isPending && source.variables === 'library'}
            onPress={() => source.mutate('library')}
          />
        </>
      }
    >
      <SegmentedControl
        accessibilityLabel={t('capture.modeLabel')}
        options={zScanMode.options.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={onModeChange}
      />
      {isCameraDenied && (
        <Banner
          icon="camera-outline"
          title={t('capture.deniedTitle')}
          message={t('capture.deniedMessage')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => void systemSettings.open(),
          }}
        />
      )}
      {source.isError && (
        <Banner
          tone="danger"
          title={t('capture.failedTitle')}
          message={t('capture.failedMessage')}
        />
      )}
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title={t('common:states.offlineTitle')}
          message={t('capture.offline')}
        />
      )}
      {!isOnline && <SearchByNameButton variant="primary" />}
      {previousScan}
      <Panel tone="accent" style={styles.guide}>
        <FramingGuide mode={mode} />
        <Text variant="price" role="heading" align="center">
          {t(`capture.guide.${mode}`)}
        </Text>
        <Text variant="caption" align="center">
          {t('capture.tips')}
        </Text>
      </Panel>
      {isOnline && <SearchByNameButton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, justifyContent: 'center' },
});
