import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { CardSummary } from '@/api';
import { Button } from '@/components/button';
import { CardPickerSheet } from '@/components/cards/card-picker-sheet';
import { useCardText } from '@/components/cards/use-card-text';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Panel } from '@/components/panel';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { transitions } from '@/constants/motion';
import { spacing } from '@/constants/theme';
import { countCopies } from '@/services/binder/binder';
import { useBinder } from '@/services/binder/binder-hooks';
import type { ScanRequest } from '@/services/scans/use-scan-upload';
import { useCopyDefaultsStore } from '@/stores/copy-defaults-store';

import { PhotoView } from './photo-view';
import { ResultEditor } from './result-editor';
import { ResultOutlines } from './result-outlines';
import { ResultRow } from './result-row';
import { ResultsFooter, type Addition } from './results-footer';
import {
  appendManualResult,
  applyConditionAndLanguage,
  replaceCard,
  selectResult,
  type ScanResult,
} from './scan-results';

const PHOTO_HEIGHT_RATIO = 0.38;

interface ResultsViewProps extends ScanRequest {
  results: ScanResult[];
  onChange: (results: ScanResult[]) => void;
  onAdded: (addition: Addition) => void;
  onNewScan: () => void;
}

export function ResultsView({ photo, mode, results, onChange, ...actions }: ResultsViewProps) {
  const { t } = useTranslation('scan');
  const { getName } = useCardText();
  const { height } = useWindowDimensions();
  const binder = useBinder().data;
  const [editedKey, setEditedKey] = useState<number | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const edited = results.find(({ key }) => key === editedKey);

  const updateResult = (updated: ScanResult) =>
    onChange(results.map((result) => (result.key === updated.key ? updated : result)));

  function closeEditor(updatedResults: ScanResult[]) {
    onChange(updatedResults);
    setEditedKey(null);
  }

  function confirmResult(result: ScanResult) {
    updateResult(selectResult(result, true));
    setEditedKey(null);
  }

  function applyToAll({ attributes }: ScanResult) {
    const { condition, language } = attributes;
    useCopyDefaultsStore.setState({ condition, language });
    closeEditor(applyConditionAndLanguage(results, attributes));
  }

  function handleCardFound(card: CardSummary) {
    if (edited) updateResult(replaceCard(edited, card));
    else onChange(appendManualResult(results, card));
    setIsSearching(false);
  }

  return (
    <Screen
      header={
        <StackHeader
          overline={t(`modes.${mode}`)}
          title={t('results.title', { count: results.length })}
          actions={
            <IconButton
              icon="camera-outline"
              accessibilityLabel={t('results.newScan')}
              onPress={actions.onNewScan}
            />
          }
        />
      }
      footer={<ResultsFooter results={results} onAdded={actions.onAdded} />}
    >
      <Panel style={styles.photoPanel}>
        <PhotoView
          photo={photo}
          height={height * PHOTO_HEIGHT_RATIO}
          focusPoints={results.flatMap(({ outline }) => outline ?? [])}
          renderOverlay={(size) => (
            <ResultOutlines
              results={results}
              size={size}
              onPress={({ key }) => setEditedKey(key)}
            />
          )}
        />
      </Panel>
      <View role="list">
        <RowGroup>
          {results.map((result, index) => (
            <Animated.View key={result.key} entering={transitions.createStaggeredRiseIn(index)}>
              <ResultRow
                result={result}
                ownedCount={countCopies(binder?.get(result.card.id)?.items)}
                onSelect={(isSelected) => updateResult(selectResult(result, isSelected))}
                onOpen={() => setEditedKey(result.key)}
              />
            </Animated.View>
          ))}
        </RowGroup>
      </View>
      <Text variant="caption" align="center">
        {t('results.hint')}
      </Text>
      <Button
        variant="text"
        icon="add"
        label={t('results.addMissing')}
        onPress={() => setIsSearching(true)}
      />
      <Sheet
        visible={edited !== undefined}
        title={edited ? getName(edited.card) : ''}
        onClose={() => setEditedKey(null)}
      >
        {edited && (
          <ResultEditor
            photo={photo}
            result={edited}
            onChange={updateResult}
            onSearch={() => setIsSearching(true)}
            onApplyToAll={results.length > 1 ? () => applyToAll(edited) : undefined}
            onConfirm={() => confirmResult(edited)}
            onRemove={() => closeEditor(results.filter((result) => result !== edited))}
          />
        )}
      </Sheet>
      <CardPickerSheet
        visible={isSearching}
        onClose={() => setIsSearching(false)}
        onSelect={handleCardFound}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photoPanel: { padding: spacing.panelGap },
});
