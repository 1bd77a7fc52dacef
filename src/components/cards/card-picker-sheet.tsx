import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary } from '@/api';
import { useFormat } from '@/hooks/use-format';
import { memoizeByValue } from '@/lib/memoize-by-value';
import { getDefaultVariant } from '@/services/cards/card-values';

import { SearchField } from '../search-field';
import { Sheet } from '../sheet';
import { Text } from '../text';

import { CardRow } from './card-row';
import { CardSearchResults } from './card-search-results';

interface CardPickerProps {
  onSelect: (card: CardSummary) => void;
  initialQuery?: string;
  /** Listed while the search field is empty. */
  suggestions?: readonly CardSummary[];
}

const PickerRow = memoizeByValue(function PickerRow({
  card,
  onSelect,
}: { card: CardSummary } & Pick<CardPickerProps, 'onSelect'>) {
  const { formatMoney } = useFormat();
  return (
    <CardRow
      card={card}
      onPress={() => onSelect(card)}
      trailing={<Text variant="price">{formatMoney(getDefaultVariant(card).valueEur)}</Text>}
    />
  );
});

function CardPicker({ onSelect, initialQuery = '', suggestions = [] }: CardPickerProps) {
  const { t } = useTranslation('binder');
  const [query, setQuery] = useState(initialQuery);

  const renderCard = (card: CardSummary) => (
    <PickerRow key={card.id} card={card} onSelect={onSelect} />
  );

  return (
    <>
      <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
      {query === '' && suggestions.length > 0 ? (
        <>
          <Text variant="overline">{t('search.suggestions')}</Text>
          {suggestions.map(renderCard)}
        </>
      ) : (
        <CardSearchResults query={query} renderCard={renderCard} />
      )}
    </>
  );
}

interface CardPickerSheetProps extends CardPickerProps {
  visible: boolean;
  onClose: () => void;
  title?: string;
}

/** Searches the catalogue. `onSelect` decides whether the sheet closes. */
export function CardPickerSheet({ visible, onClose, title, ...pickerProps }: CardPickerSheetProps) {
  const { t } = useTranslation('binder');
  return (
    <Sheet fullHeight visible={visible} onClose={onClose} title={title ?? t('search.pickerTitle')}>
      <CardPicker {...pickerProps} />
    </Sheet>
  );
}
