import { useTranslation } from 'react-i18next';

import type { CorrectionItem } from '@/api';
import { Banner } from '@/components/banner';
import { useCorrectionValues } from '@/components/corrections/use-correction-values';
import { Text } from '@/components/text';

import { CardHeading, Inset, ReportInset } from './card-parts';
import { LinkInset, StoreShortcuts } from './store-details';

function CreationDetails({ item: { store, product, similarStores } }: { item: CorrectionItem }) {
  const { t } = useTranslation(['moderation', 'corrections', 'common']);
  const { formatValue } = useCorrectionValues();
  return (
    <>
      {store && (
        <Inset tone="accent" label={t(`common:storeKindsLong.${store.kind}`)}>
          {[store.address, store.url].filter(Boolean).join('\n')}
        </Inset>
      )}
      {product && (
        <Inset tone="accent" label={t(`common:productTypes.${product.type}`)}>
          {[
            product.setName,
            `${t('corrections:fields.rrp_eur')} ${formatValue('rrp_eur', product.rrpEur)}`,
            product.ean && `${t('corrections:fields.ean')} ${product.ean}`,
          ]
            .filter(Boolean)
            .join('\n')}
        </Inset>
      )}
      {similarStores.map(({ id, name, address }) => (
        <Banner
          key={id}
          title={t('correction.possibleDuplicate')}
          message={`${name}, ${address}`}
        />
      ))}
      {store && <StoreShortcuts store={store} url={store.url} />}
    </>
  );
}

export function CorrectionDetails({ item }: { item: CorrectionItem }) {
  const { t } = useTranslation(['moderation', 'corrections']);
  const { formatValue } = useCorrectionValues();
  const { targetType, targetName, field, proposedValue } = item.correction;
  const heading = { time: item.queuedAt, title: targetName };

  if (field === 'creation' && targetType !== 'report') {
    return (
      <>
        <CardHeading {...heading} topic={t(`corrections:creations.${targetType}`)} />
        <CreationDetails item={item} />
      </>
    );
  }
  return (
    <>
      <CardHeading
        {...heading}
        topic={`${t(`corrections:targets.${targetType}`)} · ${t(`corrections:fields.${field}`)}`}
        subtitle={field === 'address' ? null : item.store?.address}
      />
      {item.report && <ReportInset report={item.report} />}
      {field !== 'validity' && (
        <Inset label={t('correction.current')}>{formatValue(field, item.currentValue)}</Inset>
      )}
      {item.url ? (
        <>
          <LinkInset url={item.url} />
          <Text variant="caption" color="textSecondary">
            {t('correction.verifiesLink')}
          </Text>
          <StoreShortcuts store={item.store} url={item.url} />
        </>
      ) : (
        <Inset
          tone="accent"
          label={t(field === 'validity' ? 'correction.validity' : 'correction.proposed')}
        >
          {formatValue(field, proposedValue)}
        </Inset>
      )}
    </>
  );
}
