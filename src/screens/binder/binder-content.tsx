import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { SegmentedControl } from '@/components/segmented-control';
import { spacing } from '@/constants/theme';
import { useIsVeryNarrow } from '@/hooks/use-is-narrow';
import type { Binder } from '@/services/binder/binder';
import {
  listOwnedLines,
  listWantLines,
  type LineFilters,
  type SortOrder,
} from '@/services/binder/binder-lines';
import { sumValues } from '@/services/cards/card-values';

import { LinesView } from './lines-view';
import { SetsView } from './sets-view';
import { SyncBanner } from './sync-banner';
import { TotalValuePanel } from './total-value-panel';

export const BINDER_VIEWS = ['owned', 'wants', 'sets'] as const;
type BinderView = (typeof BINDER_VIEWS)[number];

function AddButtons({ view }: { view: BinderView }) {
  const { t } = useTranslation('binder');
  const buttonProps = { grow: true, style: styles.addButton };
  const addPath = view === 'wants' ? '/cards/add?target=wants' : '/cards/add';
  return (
    <Row wrap>
      <Button
        {...buttonProps}
        icon="scan-outline"
        label={t('actions.scan')}
        onPress={() => router.push('/scan')}
      />
      <Button
        {...buttonProps}
        variant="secondary"
        label={t('actions.add')}
        onPress={() => router.push(addPath)}
      />
      <Button
        {...buttonProps}
        variant="secondary"
        label={t('actions.import')}
        onPress={() => router.push('/import')}
      />
    </Row>
  );
}

interface BinderContentProps {
  binder: Binder;
  view: BinderView;
  /** Null while the search field is closed. */
  query: string | null;
  sortOrder: SortOrder;
  filters: LineFilters;
  onResetFilters: () => void;
}

export function BinderContent({ binder, view, ...listProps }: BinderContentProps) {
  const { t } = useTranslation('binder');
  const isVeryNarrow = useIsVeryNarrow();
  const lines = useMemo(
    () => ({ owned: listOwnedLines(binder.values()), wants: listWantLines(binder) }),
    [binder],
  );
  const totals = useMemo(
    () => ({ owned: sumValues(lines.owned), wants: sumValues(lines.wants) }),
    [lines],
  );
  const totalName = view === 'wants' && lines.wants.length > 0 ? 'wants' : 'owned';
  const hasGradedValue = lines[totalName].some(({ item, value }) => item?.grade && value);

  const options = BINDER_VIEWS.map((value) => {
    const label = t(`views.${value}`);
    const count = value === 'sets' || isVeryNarrow ? 0 : totals[value].cardCount;
    return { value, label: count > 0 ? t('views.withCount', { label, count }) : label };
  });

  const header = (
    <>
      <SyncBanner />
      {listProps.query === null && totals[totalName].cardCount > 0 && (
        <>
          <TotalValuePanel
            title={t(`value.${totalName}`)}
            total={totals[totalName]}
            note={hasGradedValue ? t('value.ungradedTotal') : undefined}
          />
          <AddButtons view={view} />
        </>
      )}
      <SegmentedControl
        accessibilityLabel={t('views.label')}
        options={options}
        value={view}
        onChange={(value) => router.setParams({ view: value })}
      />
    </>
  );

  if (view === 'sets')
    return <SetsView binder={binder} header={header} query={listProps.query ?? ''} />;
  return <LinesView key={view} view={view} lines={lines[view]} header={header} {...listProps} />;
}

const styles = StyleSheet.create({
  addButton: { paddingHorizontal: spacing.xs },
});
