import { View } from 'react-native';

import type { Terms } from '@/api';
import { Badge } from '@/components/badge';
import { Divider } from '@/components/divider';
import { Text } from '@/components/text';
import { CopySummary, SideHeading } from '@/components/trades/copy-summary';
import { useTermsText } from '@/components/trades/use-terms-text';
import { convertDecimalToCents } from '@/lib/money';
import { getCopyKey } from '@/services/trades/offer-values';

export function TermsDetails({ terms, collectorName }: { terms: Terms; collectorName: string }) {
  const { formatCash, formatBalance, formatValuesNote } = useTermsText(collectorName);
  const cashCents = convertDecimalToCents(terms.cashEur);
  return (
    <>
      {(['give', 'receive'] as const).map((direction) => (
        <View key={direction}>
          <SideHeading direction={direction} copies={terms[direction]} />
          {terms[direction].map((copy) => (
            <CopySummary
              key={getCopyKey(copy)}
              copy={copy}
              badge={copy.quantity > 1 && <Badge tone="accent" label={`×${copy.quantity}`} />}
            />
          ))}
          <Divider />
        </View>
      ))}
      {cashCents !== 0 && <Text variant="rowTitle">{formatCash(cashCents)}</Text>}
      <Text color="textSecondary">{formatBalance(terms, cashCents)}</Text>
      <Text variant="caption">{formatValuesNote(terms)}</Text>
    </>
  );
}
