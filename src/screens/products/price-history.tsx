import { useTranslation } from 'react-i18next';

import type { ProductDetail } from '@/api';
import { LineChart } from '@/components/line-chart';
import { Panel } from '@/components/panel';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { convertDecimalToCents } from '@/lib/money';

export function PriceHistory({ detail: { product, history } }: { detail: ProductDetail }) {
  const { t } = useTranslation('stores');
  const { formatMoney } = useFormat();
  if (history.length === 0) return null;

  const points = history.map(({ day, medianPriceEur }) => ({
    // Local noon: a bare date parses as UTC midnight, which is the day before west of Greenwich.
    date: `${day}T12:00:00`,
    value: convertDecimalToCents(medianPriceEur),
  }));
  return (
    <Panel title={t('product.history')}>
      <LineChart
        accessibilityLabel={t('product.historyLabel', {
          first: formatMoney(points[0]?.value),
          last: formatMoney(points[points.length - 1]?.value),
        })}
        points={points}
        formatValue={formatMoney}
        referenceValue={convertDecimalToCents(product.rrpEur)}
      />
      <Text variant="caption">
        {t(product.rrpEur === null ? 'product.historyCaption' : 'product.historyLegend')}
      </Text>
    </Panel>
  );
}
