import { keptBackups } from '@fuel-station/core/backup/create.js';
import { Fragment } from 'react';
import { Card, Divider, IconButton, Inline, Stack, Text } from '../../components';
import { useLocale, useStored } from '../../hooks';

export function KeptBackups({ disabled, onShare, onRestore }) {
  const { t, dateTime } = useLocale();
  const backups = useStored(keptBackups);
  if (backups.length === 0) return null;
  return (
    <Card title={t('backup.onPhone')}>
      {backups.map(({ fileName, kind, createdAt }) => (
        <Fragment key={fileName}>
          <Divider />
          <Inline role="group" aria-label={t(`backup.kinds.${kind}`)} gap="none">
            <Stack gap="none" grow>
              <Text variant="label">{t(`backup.kinds.${kind}`)}</Text>
              <Text variant="caption">{dateTime(createdAt)}</Text>
            </Stack>
            <IconButton
              icon="share-outline"
              tone="accent"
              label={t('common.share')}
              disabled={disabled}
              onPress={() => onShare(fileName)}
            />
            <IconButton
              icon="refresh"
              tone="accent"
              label={t('backup.restore')}
              disabled={disabled}
              onPress={() => onRestore(fileName)}
            />
          </Inline>
        </Fragment>
      ))}
    </Card>
  );
}
