import { needsFix } from '@fuel-station/core/sync/queue.js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Inline, Pill, Stack, Text } from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { useQueueItem } from '../../hooks/sync/useQueueItem';
import { useRecordFacts } from '../../hooks/sync/useRecordFacts';
import { BothCopies, Facts } from './Facts';

const STATUS_LOOKS = {
  pending: { tone: 'accent', icon: 'cloud-upload-outline' },
  waiting: { tone: 'warning', icon: 'hourglass-outline' },
  refused: { tone: 'bad', icon: 'alert-circle-outline' },
  conflict: { tone: 'bad', icon: 'git-compare-outline' },
};

function Standing({ item, isHeld }) {
  const { t, time, reason, inOneLine } = useLocale();
  const { attempts, nextTryAt, lastError } = item;
  const tries = [
    t('sync.attempts', { count: attempts }),
    nextTryAt && t('sync.nextTry', { time: time(nextTryAt) }),
  ];
  return (
    <Stack gap="none">
      {lastError && (
        <Text variant="secondary" tone={needsFix(item) ? 'bad' : 'warning'}>
          {reason(lastError)}
        </Text>
      )}
      <Text variant="caption">{isHeld ? t('sync.held') : inOneLine(tries)}</Text>
    </Stack>
  );
}

/** The likeliest action stands out, except where a person must weigh the figures first. */
function Actions({ actions, isJudgement }) {
  if (actions.length === 0) return null;
  return (
    <Inline wrap>
      {actions.map(({ label, onPress }, index) => (
        <Button
          key={label}
          small
          kind={index === 0 && !isJudgement ? 'primary' : 'secondary'}
          label={label}
          onPress={onPress}
          style={styles.action}
        />
      ))}
    </Inline>
  );
}

export const QueueCard = memo(function QueueCard({ item }) {
  const { t, name, dateTime, inOneLine } = useLocale();
  const master = useMaster();
  const describe = useRecordFacts();
  const { shift, record, isHeld, fixes, links } = useQueueItem(item);
  const { title, headline, facts } = describe(item.entity, record, shift?.branchId);
  const theirs = record && item.theirs && describe(item.entity, item.theirs, shift.branchId);
  return (
    <Card
      title={title}
      aside={<Pill label={t(`sync.statuses.${item.status}`)} {...STATUS_LOOKS[item.status]} />}
    >
      {record && (
        <Inline>
          <Text variant="secondary" grow>
            {inOneLine([
              name(master.get('points', shift.pointId)),
              dateTime(record.createdAt ?? shift.openedAt),
            ])}
          </Text>
          {headline && <Text variant="strong">{headline}</Text>}
        </Inline>
      )}
      <Standing item={item} isHeld={isHeld} />
      {theirs && <BothCopies mine={facts} theirs={theirs.facts} />}
      {!theirs && item.unproven && <Facts facts={facts} />}
      <Actions actions={[...fixes, ...links]} isJudgement={theirs || item.unproven} />
    </Card>
  );
});

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
