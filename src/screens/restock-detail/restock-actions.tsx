import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Restock } from '@/api';
import { ActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';
import { AbuseReportSheet } from '@/components/trades/abuse-report-sheet';

export function RestockActions({ restock }: { restock: Restock }) {
  const { t } = useTranslation(['restocks', 'common']);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isAbuseSheetVisible, setIsAbuseSheetVisible] = useState(false);

  const correctionAction = {
    icon: 'create-outline',
    label: t('detail.correction'),
    onPress: () =>
      router.push({
        pathname: '/corrections/new',
        params: { targetType: 'report', targetId: restock.id },
      }),
  } as const;
  const abuseAction = {
    icon: 'flag-outline',
    label: t('detail.abuse'),
    destructive: true,
    onPress: () => setIsAbuseSheetVisible(true),
  } as const;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common:actions.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('detail.title')}
        actions={restock.isOwn ? [correctionAction] : [correctionAction, abuseAction]}
      />
      <AbuseReportSheet
        target={isAbuseSheetVisible ? { type: 'restock_report', id: restock.id } : null}
        onClose={() => setIsAbuseSheetVisible(false)}
      />
    </>
  );
}
