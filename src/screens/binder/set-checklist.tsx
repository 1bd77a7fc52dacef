import { selectionAsync } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters-context';
import type { CardSummary } from '@/api';
import { Button } from '@/components/button';
import { Chip, ChipScroller } from '@/components/chip';
import { StackHeader } from '@/components/header';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useFormat } from '@/hooks/use-format';
import { useLeaveConfirmation } from '@/hooks/use-leave-confirmation';
import { buildItemEdit, getDefaultAttributes } from '@/services/binder/binder-edits';
import { groupByRarity } from '@/services/binder/set-completion';

import { CardGrid } from './card-grid';
import { ChecklistTile } from './checklist-tile';
import { CopyDefaultsChip } from './copy-defaults-chip';
import { useBinderActions } from './use-binder-actions';

interface SetChecklistProps {
  setName: string;
  /** The missing cards of the set. */
  cards: CardSummary[];
  onClose: () => void;
}

/** Adds one copy of each checked card, in one edit. */
export function SetChecklist({ setName, cards, onClose }: SetChecklistProps) {
  const { t } = useTranslation('binder');
  const { language } = useFormat();
  const { dialogs } = useAdapters();
  const { addCopies } = useBinderActions();
  const [checkedCards, setCheckedCards] = useState<ReadonlySet<CardSummary>>(new Set());
  const [isSaving, setIsSaving] = useState(false);
  const rarityGroups = useMemo(() => groupByRarity(cards, language), [cards, language]);
  const groups = [
    [t('set.allCards'), cards] as const,
    ...(rarityGroups.length > 1 ? rarityGroups : []),
  ];
  const count = checkedCards.size;

  const discardText = t('checklist.discard', { returnObjects: true });
  useLeaveConfirmation(count > 0, discardText, requestClose);
  useAndroidBack(useIsFocused(), requestClose);

  async function requestClose() {
    if (count === 0 || (await dialogs.confirm({ ...discardText, isDestructive: true }))) onClose();
  }

  const setChecked = useCallback((changedCards: CardSummary[], isChecked: boolean) => {
    void selectionAsync();
    setCheckedCards((previous) => {
      const updated = new Set(previous);
      for (const card of changedCards) {
        if (isChecked) updated.add(card);
        else updated.delete(card);
      }
      return updated;
    });
  }, []);

  async function addCheckedCards() {
    setIsSaving(true);
    const items = [...checkedCards].map((card) => buildItemEdit(card, getDefaultAttributes(card)));
    if (await addCopies(items)) onClose();
    else setIsSaving(false);
  }

  function renderGroupChip([label, groupCards]: readonly [string, CardSummary[]]) {
    const isChecked = groupCards.every((card) => checkedCards.has(card));
    return (
      <Chip
        key={label}
        role="checkbox"
        label={t('views.withCount', { label, count: groupCards.length })}
        selected={isChecked}
        onPress={() => setChecked(groupCards, !isChecked)}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <>
          <StackHeader overline={setName} title={t('checklist.title')} onBack={requestClose} />
          <ChipScroller>{groups.map(renderGroupChip)}</ChipScroller>
        </>
      }
      footer={
        <Button
          label={count > 0 ? t('checklist.submit', { count }) : t('add.submit')}
          disabled={count === 0}
          loading={isSaving}
          onPress={addCheckedCards}
        />
      }
    >
      <CardGrid
        maxColumnCount={4}
        items={cards}
        getKey={(card) => card.id}
        renderItem={(card, width) => (
          <ChecklistTile
            card={card}
            width={width}
            isChecked={checkedCards.has(card)}
            onChange={setChecked}
          />
        )}
        header={
          <>
            <Text variant="caption">{t('checklist.hint')}</Text>
            <Row>
              <CopyDefaultsChip />
            </Row>
          </>
        }
      />
    </Screen>
  );
}
