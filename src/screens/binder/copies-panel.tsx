import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSummary, OwnedItem } from '@/api';
import { Button } from '@/components/button';
import { useCardText } from '@/components/cards/use-card-text';
import { Divider } from '@/components/divider';
import { IconButton } from '@/components/icon-button';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { getAttributesKey } from '@/services/binder/binder';
import { buildItemEdit, buildMoveEdit, compareItems } from '@/services/binder/binder-edits';
import { useEditBinder } from '@/services/binder/binder-hooks';
import { getCardValue } from '@/services/cards/card-values';
import { useCurrentUser } from '@/services/users/current-user';

import { CopyForm } from './copy-form';
import { StepperRow } from './stepper-row';
import { useBinderActions } from './use-binder-actions';

interface ItemSectionProps {
  card: CardSummary;
  item: OwnedItem;
  onEdit: () => void;
}

function ItemSection({ card, item, onEdit }: ItemSectionProps) {
  const { t } = useTranslation('binder');
  const { formatMoney } = useFormat();
  const { formatCopy, getVariantLabel } = useCardText();
  const { isMinor } = useCurrentUser();
  const editBinder = useEditBinder();
  const { removeCopies } = useBinderActions();
  const copy = formatCopy(card, item);
  const value = getCardValue(card, item.variant);
  const variantLabel = getVariantLabel(card, item.variant);

  function changeQuantity(quantity: number) {
    if (quantity < item.quantity) removeCopies(card, item, 1);
    else void editBinder({ items: [buildItemEdit(card, item, 1)] });
  }

  function changeTradeQuantity(tradeQuantity: number) {
    void editBinder({ items: [buildItemEdit(card, item, 0, tradeQuantity - item.tradeQuantity)] });
  }

  return (
    <View role="group" aria-label={copy} style={styles.section}>
      <Row>
        <View style={styles.text}>
          <Text variant="rowTitle">{`${item.grade || t(`conditions.${item.condition}`)} · ${t(`languages.${item.language}`)}`}</Text>
          <Text variant="caption">
            {value ? `${variantLabel} · ${formatMoney(value.cents)}` : variantLabel}
          </Text>
          {item.grade !== '' && value && <Text variant="caption">{t('value.ungraded')}</Text>}
        </View>
        <IconButton
          variant="plain"
          icon="create-outline"
          accessibilityLabel={t('card.editCopyLabel', { copy })}
          onPress={onEdit}
        />
      </Row>
      <StepperRow
        label={t('attributes.quantity')}
        value={item.quantity}
        onChange={changeQuantity}
      />
      {!isMinor && (
        <StepperRow
          label={t('filters.forTrade')}
          value={item.tradeQuantity}
          max={item.quantity}
          onChange={changeTradeQuantity}
        />
      )}
    </View>
  );
}

export function CopiesPanel({ card, items }: { card: CardSummary; items: OwnedItem[] }) {
  const { t } = useTranslation(['binder', 'common']);
  const editBinder = useEditBinder();
  const { removeCopies } = useBinderActions();
  const [editedKey, setEditedKey] = useState<string | null>(null);
  const editedItem = items.find((item) => getAttributesKey(item) === editedKey);
  const closeEditor = () => setEditedKey(null);

  return (
    <Panel title={t('card.copies')}>
      {items.length === 0 && <Text color="textSecondary">{t('card.noCopies')}</Text>}
      {[...items].sort(compareItems).map((item, index) => (
        <Fragment key={getAttributesKey(item)}>
          {index > 0 && <Divider />}
          <ItemSection
            card={card}
            item={item}
            onEdit={() => setEditedKey(getAttributesKey(item))}
          />
        </Fragment>
      ))}
      <Sheet visible={editedItem !== undefined} onClose={closeEditor} title={t('card.editCopy')}>
        {editedItem && (
          <Fragment key={editedKey}>
            <CopyForm
              card={card}
              initialAttributes={editedItem}
              countLabel={t('card.editedCount')}
              maxCount={editedItem.quantity}
              submitLabel={t('common:actions.save')}
              onSubmit={(attributes, count) => {
                closeEditor();
                void editBinder({ items: [buildMoveEdit(card, editedItem, attributes, count)] });
              }}
            />
            <Button
              variant="danger"
              label={t('card.removeCopies', { count: editedItem.quantity })}
              onPress={() => {
                closeEditor();
                removeCopies(card, editedItem, editedItem.quantity);
              }}
            />
          </Fragment>
        )}
      </Sheet>
    </Panel>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  text: { flex: 1 },
});
