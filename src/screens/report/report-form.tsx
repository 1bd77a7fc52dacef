import { useStore } from '@tanstack/react-form';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { NearbyStore } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FieldError } from '@/components/field-error';
import { StackHeader } from '@/components/header';
import { useRestockOptions } from '@/components/restocks/use-restock-options';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { getChannel } from '@/services/restocks/restock-rules';

import { ChoiceField } from './choice-field';
import { FormPanel } from './form-panel';
import { ProductsField } from './products-field';
import {
  MAX_URL_LENGTH,
  validateReport,
  type ReportError,
  type ReportValues,
} from './report-values';
import { StoreField } from './store-field';
import { useReportForm } from './use-report-form';

const PANELS = ['store', 'products', 'details'] as const;
type PanelName = (typeof PANELS)[number];

const FIELDS_BY_PANEL: Record<PanelName, (keyof ReportValues)[]> = {
  store: ['store'],
  products: ['entries'],
  details: ['level', 'purchaseMode', 'url'],
};

function isPanelValid(panel: PanelName, values: ReportValues): boolean {
  const errors = validateReport(values);
  return FIELDS_BY_PANEL[panel].every((field) => !errors[field]);
}

export function ReportHeader() {
  const { t } = useTranslation('report');
  return <StackHeader overline={t('overline')} title={t('title')} />;
}

export function ReportForm({ initialStore }: { initialStore: NearbyStore | null }) {
  const { t } = useTranslation(['report', 'common']);
  const options = useRestockOptions();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const [panelHeights, setPanelHeights] = useState({ store: 0, products: 0, details: 0 });
  const { form, submission } = useReportForm(initialStore, (invalidValues) => {
    const invalidIndex = PANELS.findIndex((panel) => !isPanelValid(panel, invalidValues));
    const y = PANELS.slice(0, invalidIndex).reduce((sum, panel) => sum + panelHeights[panel], 0);
    scrollRef.current?.scrollTo({ y });
  });
  const values = useStore(form.store, (state) => state.values);
  const wasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);

  const selectStore = useCallback(
    (store: NearbyStore) => {
      form.setFieldValue('channel', getChannel({ store }));
      form.setFieldValue('store', store);
    },
    [form],
  );

  function translateErrors([error]: (ReportError | undefined)[]) {
    // An invalid price has its message under its own field.
    return error && error !== 'priceInvalid' ? t(`validation.${error}`) : null;
  }

  function getPanelProps(panel: PanelName) {
    const isComplete = isPanelValid(panel, values);
    return {
      number: PANELS.indexOf(panel) + 1,
      title: t(`${panel}.title`),
      isComplete,
      hasError: wasSubmitted && !isComplete,
      onHeightChange: (height: number) =>
        setPanelHeights((heights) => ({ ...heights, [panel]: height })),
    };
  }

  const footer = (
    <>
      {submission.error && (
        <Banner tone="danger" title={t('notSent')} message={getErrorMessage(submission.error)} />
      )}
      <Button
        label={t('submit')}
        loading={submission.isPending || submission.isSuccess}
        onPress={() => void form.handleSubmit()}
      />
    </>
  );

  return (
    <Screen header={<ReportHeader />} footer={footer} scrollRef={scrollRef}>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          title={t('common:states.staleOffline')}
          message={t('offlineMessage')}
        />
      )}
      <FormPanel {...getPanelProps('store')}>
        <SegmentedControl
          accessibilityLabel={t('store.title')}
          options={[
            { value: 'in_store', label: t('store.channels.in_store'), icon: 'storefront-outline' },
            { value: 'online', label: t('store.channels.online'), icon: 'globe-outline' },
          ]}
          value={values.channel}
          onChange={(channel) => {
            if (channel === values.channel) return;
            form.setFieldValue('channel', channel);
            form.setFieldValue('store', null);
          }}
        />
        <form.Field name="store">
          {(field) => (
            <>
              <FieldError message={translateErrors(field.state.meta.errors)} />
              <StoreField
                channel={values.channel}
                value={field.state.value}
                onChange={selectStore}
              />
            </>
          )}
        </form.Field>
      </FormPanel>

      <FormPanel {...getPanelProps('products')}>
        <form.Field name="entries">
          {(field) => (
            <>
              <FieldError message={translateErrors(field.state.meta.errors)} />
              <ProductsField
                value={field.state.value}
                onChange={field.handleChange}
                showsPriceErrors={wasSubmitted}
                isSwiss={values.store?.country === 'CH'}
              />
            </>
          )}
        </form.Field>
      </FormPanel>

      <FormPanel {...getPanelProps('details')}>
        <form.Field name="level">
          {(field) => (
            <ChoiceField
              label={t('details.level')}
              options={options.levels}
              value={field.state.value}
              onChange={field.handleChange}
              error={translateErrors(field.state.meta.errors)}
            />
          )}
        </form.Field>
        <form.Field name="purchaseMode">
          {(field) =>
            values.channel === 'online' && (
              <ChoiceField
                label={t('details.purchaseMode')}
                options={options.purchaseModes}
                value={field.state.value}
                onChange={field.handleChange}
                error={translateErrors(field.state.meta.errors)}
              />
            )
          }
        </form.Field>
        <form.Field name="url">
          {(field) =>
            values.channel === 'online' && (
              <TextField
                label={t('details.url')}
                hint={t('details.urlHint')}
                placeholder="https://"
                inputMode="url"
                returnKeyType="done"
                autoCapitalize="none"
                autoCorrect={false}
                maxLength={MAX_URL_LENGTH}
                value={field.state.value}
                onChangeText={field.handleChange}
                error={translateErrors(field.state.meta.errors)}
              />
            )
          }
        </form.Field>
      </FormPanel>
      <Text variant="caption" align="center">
        {t('anonymity')}
      </Text>
    </Screen>
  );
}
