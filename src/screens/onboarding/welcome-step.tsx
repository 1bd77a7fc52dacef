import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroIllustration } from '@/components/artwork/hero-illustration';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { LegalSheet, type LegalDocument } from '@/components/legal/legal-sheet';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { colors, radii, spacing } from '@/constants/theme';

import { BenefitRow } from './benefit-row';
import { StepLayout } from './step-layout';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function WelcomeStep({ onNext, onSkip }: { onNext: () => void; onSkip: () => void }) {
  const { t } = useTranslation('onboarding');
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  return (
    <StepLayout
      step="welcome"
      illustration={
        <HeroIllustration name="restocks" reservedHeight={560}>
          <Badge tone="success" icon="location" label={t('welcome.example')} style={styles.badge} />
        </HeroIllustration>
      }
      footer={
        <>
          <View style={styles.consent}>
            <Text variant="caption" align="center">
              {t('welcome.consent')}
            </Text>
            <Row gap="md" justify="center">
              {LEGAL_DOCUMENTS.map((document) => (
                <Touchable
                  key={document}
                  accessibilityLabel={t(`legal.${document}.title`)}
                  onPress={() => setOpenDocument(document)}
                  style={[styles.link, document === 'terms' && styles.wrappingLink]}
                >
                  <Text
                    variant="caption"
                    color="textSecondary"
                    align="center"
                    style={styles.linkText}
                  >
                    {t(`legal.${document}.title`)}
                  </Text>
                </Touchable>
              ))}
            </Row>
          </View>
          <Button label={t('welcome.start')} onPress={onNext} />
          <Button variant="text" label={t('welcome.skip')} onPress={onSkip} />
        </>
      }
    >
      <BenefitRow icon="notifications-outline" text={t('welcome.alerts')} />
      <BenefitRow icon="shield-checkmark-outline" text={t('welcome.privacy')} />
      <BenefitRow icon="people-outline" text={t('welcome.independence')} />
      <LegalSheet document={openDocument} onClose={() => setOpenDocument(null)} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: '12%',
    right: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  consent: { marginBottom: -spacing.xxs },
  link: { justifyContent: 'center' },
  // The other title is one word, which must not break.
  wrappingLink: { flexShrink: 1 },
  linkText: { textDecorationLine: 'underline' },
});
