import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header';
import { LegalSheet, type LegalDocument } from '@/components/legal/legal-sheet';
import { ListRow } from '@/components/list-row';
import { Panel } from '@/components/panel';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { DataCredits } from '@/components/stores/data-credits';
import { useOpenLink } from '@/components/stores/use-open-link';
import { Text } from '@/components/text';

import { ContactRow } from './contact-row';

const LEGAL_DOCUMENTS = [
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'terms', icon: 'document-text-outline' },
] as const;

const CARD_SOURCES = [
  { name: 'tcgdex', icon: 'albums-outline', url: 'https://tcgdex.dev/' },
  { name: 'cardmarket', icon: 'trending-up-outline', url: 'https://www.cardmarket.com/' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation(['profile', 'common', 'onboarding']);
  const openLink = useOpenLink();
  const [legalDocument, setLegalDocument] = useState<LegalDocument | null>(null);
  return (
    <Screen
      header={
        <StackHeader
          overline={t('about.version', { version: Constants.expoConfig?.version })}
          title={t('about.title')}
        />
      }
    >
      <Panel tone="accent" title={t('about.independence')}>
        <Text variant="price">{t('about.purpose')}</Text>
        <Text color="textSecondary">{t('common:nonAffiliation')}</Text>
      </Panel>
      <RowGroup title={t('about.rules')}>
        {LEGAL_DOCUMENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`onboarding:legal.${name}.title`)}
            onPress={() => setLegalDocument(name)}
          />
        ))}
        <ContactRow title={t('contact.title')} />
      </RowGroup>
      <RowGroup title={t('about.sources')}>
        {CARD_SOURCES.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            {...t(`about.${name}`, { returnObjects: true })}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
      <DataCredits />
      <LegalSheet document={legalDocument} onClose={() => setLegalDocument(null)} />
    </Screen>
  );
}
