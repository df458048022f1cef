import { Button, Card, Notice, Pill, Screen, SectionTitle, Text } from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { useHandOver } from '../../hooks/sync/useHandOver';
import { HandOverPreview } from './HandOverPreview';

function ShareCard({ shift, sharing }) {
  const { t, name, dateTime } = useLocale();
  const point = useMaster().get('points', shift.pointId);
  return (
    <Card
      title={name(point)}
      aside={<Pill tone="accent" label={t(`common.shiftStates.${shift.state}`)} />}
    >
      <Text variant="secondary">{dateTime(shift.openedAt)}</Text>
      <Button
        icon="share-outline"
        label={t('handOver.share')}
        busy={sharing.busy}
        onPress={() => sharing.run(shift)}
      />
    </Card>
  );
}

function Review({ preview, taking, putAway }) {
  const { t } = useLocale();
  const hasNews = preview.counts.added + preview.counts.updated > 0;
  return (
    <Screen
      title={t('handOver.review')}
      narrow
      footer={
        <>
          <Button kind="secondary" label={t('common.cancel')} onPress={putAway} />
          <Button
            label={t('handOver.take')}
            disabled={!hasNews}
            busy={taking.busy}
            onPress={taking.run}
          />
        </>
      }
    >
      {!hasNews && <Notice tone="good" message={t('handOver.nothingNew')} />}
      <HandOverPreview {...preview} />
    </Screen>
  );
}

export function HandOverScreen({ route }) {
  const { t } = useLocale();
  const { shifts, sharing, picking, ...review } = useHandOver(route.params?.shiftId);
  if (review.preview) return <Review {...review} />;
  return (
    <Screen title={t('handOver.title')} narrow>
      <Notice tone="accent" message={t('handOver.hint')} />
      {shifts.length > 0 && (
        <SectionTitle title={t('handOver.give')} hint={t('handOver.giveHint')} />
      )}
      {shifts.map((shift) => (
        <ShareCard key={shift.id} shift={shift} sharing={sharing} />
      ))}
      <SectionTitle title={t('handOver.receive')} hint={t('handOver.receiveHint')} />
      <Button
        kind={shifts.length > 0 ? 'secondary' : 'primary'}
        icon="folder-open-outline"
        label={t('handOver.pick')}
        busy={picking.busy}
        onPress={picking.run}
      />
    </Screen>
  );
}
