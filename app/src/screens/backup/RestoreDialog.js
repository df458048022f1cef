import { Dialog, Notice, Row, Stack } from '../../components';
import { useLocale } from '../../hooks';

const COUNTED = ['shifts', 'invoices', 'settlements'];

export function RestoreDialog({ preview, onRestore, onClose }) {
  const { t, number, dateTime } = useLocale();
  const { createdAt, counts, returning, replaced, kept } = preview;
  return (
    <Dialog
      tone="warning"
      icon="refresh"
      title={t('backup.question')}
      message={t('backup.madeAt', { time: dateTime(createdAt) })}
      actions={[{ kind: 'danger', label: t('backup.restore'), onPress: onRestore }]}
      onClose={onClose}
    >
      <Stack gap="none">
        {COUNTED.map((table) => (
          <Row key={table} label={t(`operations.types.${table}`)} value={number(counts[table])} />
        ))}
        <Row label={t('backup.returning')} value={number(returning)} />
      </Stack>
      <Notice
        title={t('backup.replaced', { count: replaced })}
        message={t('backup.kept', { count: kept })}
      />
    </Dialog>
  );
}
