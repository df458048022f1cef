import { usePreventRemove } from '@react-navigation/native';
import noop from 'lodash/noop';
import { Button, Card, Notice, ProgressBar, Screen, Text } from '../../components';
import { useLocale } from '../../hooks';
import { useBackup } from '../../hooks/backup/useBackup';
import { DamageNotice } from './DamageNotice';
import { KeptBackups } from './KeptBackups';
import { RestoreDialog } from './RestoreDialog';

function Progress({ job, done }) {
  const label = useLocale().t(`backup.jobs.${job}`);
  return (
    <>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} done={done} total={1} />
    </>
  );
}

export function BackupScreen() {
  const { t } = useLocale();
  const backup = useBackup();
  const { busy, progress, preview, outcome } = backup;
  // Otherwise a second job could be started while this one is still writing.
  usePreventRemove(Boolean(progress), noop);

  const result = outcome && <Notice tone="good" message={t(`backup.outcomes.${outcome}`)} />;
  return (
    <Screen narrow title={t('backup.title')} top={progress ? <Progress {...progress} /> : result}>
      <DamageNotice />
      <Card title={t('backup.backUp')}>
        <Text variant="secondary">{t('backup.backUpHint')}</Text>
        <Button
          icon="share-outline"
          label={t('backup.create')}
          disabled={busy}
          onPress={backup.create}
        />
      </Card>
      <Card title={t('backup.restore')}>
        <Text variant="secondary">{t('backup.restoreHint')}</Text>
        <Button
          kind="secondary"
          icon="folder-open-outline"
          label={t('backup.pick')}
          disabled={busy}
          onPress={backup.pick}
        />
      </Card>
      <KeptBackups disabled={busy} onShare={backup.share} onRestore={backup.open} />
      {preview && (
        <RestoreDialog preview={preview} onRestore={backup.restore} onClose={backup.cancel} />
      )}
    </Screen>
  );
}
