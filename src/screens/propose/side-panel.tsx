import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AvailableCopy, Direction, TradeCopy, TradeOptions } from '@/api';
import { ListRow } from '@/components/list-row';
import { Panel } from '@/components/panel';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { SideHeading } from '@/components/trades/copy-summary';
import { spacing } from '@/constants/theme';
import { findExceededMaximum, getCopyKey, type Swap } from '@/services/trades/offer-values';

import { CopyOption } from './copy-option';
import { CopyPicker } from './copy-picker';
import { getSelectedQuantity, listSideRows, setSelectedQuantity } from './offer-draft';

interface SidePanelProps {
  options: TradeOptions;
  direction: Direction;
  swap: Swap;
  cashCents: number;
  onChange: (direction: Direction, copy: TradeCopy, quantity: number) => void;
}

export function SidePanel({ options, direction, swap, cashCents, onChange }: SidePanelProps) {
  const { t } = useTranslation('trades');
  const selection = swap[direction];
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A row stays in the panel after it is unticked, so that the user can tick it again.
  const [touchedCopies, setTouchedCopies] = useState<TradeCopy[]>(selection);
  const rows = listSideRows(options, direction, [...touchedCopies, ...selection]);
  const browseLabel = t(`propose.browse.${direction}`);

  const changeQuantity = useCallback(
    (copy: AvailableCopy, quantity: number) => {
      setTouchedCopies((copies) => setSelectedQuantity(copies, copy, copy.quantity));
      onChange(direction, copy, quantity);
    },
    [direction, onChange],
  );

  function getWarning(copy: AvailableCopy) {
    const excess = findExceededMaximum(copy, swap, cashCents);
    return excess && t('propose.aboveMaximum', excess);
  }

  return (
    <Panel style={styles.panel}>
      <SideHeading direction={direction} copies={selection} />
      {rows.length === 0 && (
        <Text color="textSecondary" style={styles.noMatch}>
          {t(`propose.noMatch.${direction}`, { name: options.collector.displayName })}
        </Text>
      )}
      <View>
        {rows.map((copy) => {
          const quantity = getSelectedQuantity(selection, copy);
          return (
            <CopyOption
              key={getCopyKey(copy)}
              copy={copy}
              quantity={quantity}
              warning={quantity > 0 ? getWarning(copy) : null}
              onChange={changeQuantity}
            />
          );
        })}
        <ListRow icon="albums-outline" title={browseLabel} onPress={() => setIsPickerOpen(true)} />
      </View>
      <Sheet
        fullHeight
        visible={isPickerOpen}
        title={browseLabel}
        onClose={() => setIsPickerOpen(false)}
      >
        <CopyPicker
          collectorId={options.collector.id}
          direction={direction}
          selection={selection}
          onChange={changeQuantity}
          onDone={() => setIsPickerOpen(false)}
        />
      </Sheet>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xxs, paddingBottom: spacing.xxs },
  noMatch: { paddingTop: spacing.xxs },
});
