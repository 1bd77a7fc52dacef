import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '@/adapters/photos';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { CardImage } from '@/components/cards/card-image';
import { CopyAttributesEditor } from '@/components/cards/copy-attributes-editor';
import { useCardText } from '@/components/cards/use-card-text';
import { Row } from '@/components/row';
import { SheetFooter } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { getCardValue } from '@/services/cards/card-values';

import { getCardFooter } from './photo-region';
import { PhotoView } from './photo-view';
import { PrintChoices } from './print-choices';
import { replaceCard, type ScanResult } from './scan-results';
import { useResultText } from './use-result-text';

const CARD_WIDTH = 126;
const CARD_HEIGHT = 176;
const FOOTER_HEIGHT = 72;

interface ResultEditorProps {
  photo: Photo;
  result: ScanResult;
  onChange: (result: ScanResult) => void;
  onSearch: () => void;
  /** Absent when there is no other result. */
  onApplyToAll?: () => void;
  onConfirm: () => void;
  onRemove: () => void;
}

export function ResultEditor({ photo, result, onChange, ...actions }: ResultEditorProps) {
  const { t } = useTranslation(['scan', 'common']);
  const { formatReference } = useCardText();
  const { formatConfidence } = useResultText();
  const { formatDate, formatMoney } = useFormat();
  const value = getCardValue(result.card, result.attributes.variant);
  const hasOtherPrints = result.prints.length > 1;

  return (
    <>
      <Row gap="sm" align="flex-start" justify="center">
        {result.outline && (
          <View style={styles.picture}>
            <PhotoView photo={photo} height={CARD_HEIGHT} focusPoints={result.outline} />
            <Text variant="caption">{t('sheet.yourPhoto')}</Text>
          </View>
        )}
        <View style={styles.picture}>
          <CardImage card={result.card} width={CARD_WIDTH} />
          <Text variant="caption">{t('sheet.catalogue')}</Text>
        </View>
      </Row>
      <View>
        <Text variant="chip" align="center">
          {formatReference(result.card)}
        </Text>
        <Text variant="caption" align="center">
          {value
            ? t('sheet.value', { value: formatMoney(value.cents), date: formatDate(value.date) })
            : t('sheet.noValue')}
        </Text>
      </View>
      {result.status === 'check' && (
        <Banner
          icon="eye-outline"
          title={t('sheet.checkTitle', { confidence: formatConfidence(result) })}
          message={t(hasOtherPrints ? 'sheet.checkPrint' : 'sheet.checkCard')}
        />
      )}
      {hasOtherPrints && result.outline && (
        <PhotoView
          photo={photo}
          height={FOOTER_HEIGHT}
          focusPoints={getCardFooter(result.outline)}
        />
      )}
      {hasOtherPrints && (
        <PrintChoices
          prints={result.prints}
          selectedId={result.card.id}
          onSelect={(card) => onChange(replaceCard(result, card))}
        />
      )}
      <Button
        variant="secondary"
        icon="search"
        label={t('sheet.search')}
        onPress={actions.onSearch}
      />
      <CopyAttributesEditor
        card={result.card}
        value={result.attributes}
        onChange={(attributes) => onChange({ ...result, attributes })}
      />
      {actions.onApplyToAll && (
        <Button variant="text" label={t('sheet.applyToAll')} onPress={actions.onApplyToAll} />
      )}
      <SheetFooter>
        <Row>
          <Button variant="danger" label={t('sheet.remove')} onPress={actions.onRemove} />
          <Button
            grow
            icon="checkmark"
            label={t('common:actions.confirm')}
            onPress={actions.onConfirm}
          />
        </Row>
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: CARD_WIDTH, alignItems: 'center', gap: spacing.xxs },
});
