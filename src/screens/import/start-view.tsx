import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { StackHeader } from '@/components/header';
import { ListRow } from '@/components/list-row';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { colors } from '@/constants/theme';
import { useExportBinder } from '@/services/imports/use-export-binder';

import { ImportSteps } from './import-steps';

const APP_NAMES = [
  'Pokécardex',
  'Collectr',
  'TCG Collector',
  'Dex',
  'Cardmarket',
  'TCGplayer',
  'Dragon Shield',
  'PriceCharting',
];

export function StartView({ onPickFile }: { onPickFile: () => void }) {
  const { t } = useTranslation('imports');
  const binderExport = useExportBinder();
  return (
    <Screen
      header={<StackHeader overline={t('overline')} title={t('start.header')} />}
      footer={
        <Button label={t('start.pickFile')} icon="document-text-outline" onPress={onPickFile} />
      }
    >
      <ImportSteps step="file" />
      <EmptyState
        compact
        illustration="import"
        title={t('start.title')}
        message={t('start.message')}
      />
      <Panel title={t('start.appsTitle')}>
        <Row wrap gap="xs">
          {APP_NAMES.map((name) => (
            <Badge key={name} label={name} tone="accent" />
          ))}
        </Row>
        <Text variant="caption">{t('start.appsHint')}</Text>
      </Panel>
      <RowGroup>
        <ListRow
          icon="share-outline"
          title={t('export.title')}
          subtitle={t('export.subtitle')}
          disabled={binderExport.isPending}
          trailing={
            binderExport.isPending ? <ActivityIndicator color={colors.accent} /> : undefined
          }
          onPress={binderExport.mutate}
        />
      </RowGroup>
    </Screen>
  );
}
