import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Meeting, MessageKind, Terms, ThreadMessage } from '@/api';
import { Icon, type IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useTermsText } from '@/components/trades/use-terms-text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

import { CompletionNotice } from './completion-notice';
import { MeetingCard } from './meeting-card';

const ICONS = {
  accepted: 'checkmark-circle-outline',
  declined: 'close-circle-outline',
  cancelled: 'close-circle-outline',
  unavailable: 'close-circle-outline',
  meeting: 'calendar-outline',
} satisfies Record<Exclude<MessageKind, 'text' | 'revision' | 'completed'>, IconName>;

function ChangeCaption({ icon, text }: { icon?: IconName; text: string }) {
  return (
    <Row gap="xxs" justify="center" style={styles.notice}>
      {icon && <Icon name={icon} size="sm" color="accent" />}
      <Text variant="caption" align="center" style={styles.noticeText}>
        {text}
      </Text>
    </Row>
  );
}

interface OfferChangeProps {
  message: ThreadMessage;
  collectorName: string;
  currentMeeting: Meeting | null;
  onShowTerms: (terms: Terms) => void;
}

/** A revision or a change of status, inline in the thread. */
export function OfferChange({ message, collectorName: name, ...props }: OfferChangeProps) {
  const { t } = useTranslation('trades');
  const { formatDateTime } = useFormat();
  const { formatTerms } = useTermsText(name);
  const { kind, terms, meeting } = message;
  const author = message.isMine ? 'mine' : 'theirs';

  if (terms) {
    const key = terms.revisionNumber === 1 ? 'firstRevision' : 'revision';
    return (
      <Panel style={styles.revision}>
        <ListRow
          icon="swap-horizontal-outline"
          title={t(`thread.${key}.${author}`)}
          subtitle={formatTerms(terms)}
          onPress={() => props.onShowTerms(terms)}
        />
      </Panel>
    );
  }
  if (kind === 'text' || kind === 'revision') return null;

  const text =
    kind === 'unavailable' ? t('thread.unavailable') : t(`thread.${kind}.${author}`, { name });
  if (kind === 'completed') return <CompletionNotice text={text} />;
  return (
    <View style={styles.change}>
      <ChangeCaption icon={ICONS[kind]} text={text} />
      {props.currentMeeting ? (
        <MeetingCard meeting={props.currentMeeting} />
      ) : (
        meeting && (
          <ChangeCaption text={`${formatDateTime(meeting.startsAt)} · ${meeting.store.name}`} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md },
  noticeText: { flexShrink: 1 },
  change: { gap: spacing.xs, paddingVertical: spacing.xxs },
  revision: { paddingVertical: 0 },
});
