import {
  Card,
  EmptyState,
  Figure,
  Grid,
  Loading,
  Notice,
  ProgressBar,
  Stack,
  Text,
} from '../../components';
import { useLocale } from '../../hooks';
import { ReportRows } from './ReportRows';
import { Trend } from './Trend';

// These have few rows, and every figure in them matters.
const READ_IN_FULL = ['financial', 'inventory'];
// A longer figure would break across lines in half a phone's width.
const LONGEST_IN_HALF = 11;

export function Progress({ label, done, total }) {
  return (
    <Stack gap="xs">
      <Text variant="secondary">{label}</Text>
      <ProgressBar label={label} done={done} total={total} />
    </Stack>
  );
}

function Note({ text, isWarning }) {
  return isWarning ? <Notice message={text} /> : <Text variant="caption">{text}</Text>;
}

export function Preview({ type, view, error, progress, reload }) {
  const { t, reason } = useLocale();
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('reports.failed')}
        hint={reason(error)}
        actionLabel={t('common.retry')}
        onAction={reload}
      />
    );
  }
  if (!view && !progress) return <Loading />;
  if (!view) {
    return (
      <Card>
        <Progress label={t('reports.working')} {...progress} />
      </Card>
    );
  }

  const isLong = view.figures.some(({ value }) => value.length > LONGEST_IN_HALF);
  const notes = view.notes.map((note) => <Note key={note.text} {...note} />);
  if (view.tables.length === 0) {
    return (
      <>
        {notes}
        <EmptyState
          icon="bar-chart-outline"
          title={t('reports.empty')}
          hint={t('reports.emptyHint')}
        />
      </>
    );
  }
  return (
    <>
      <Grid {...(isLong && { columns: 1, wideColumns: 2 })}>
        {view.figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </Grid>
      <Stack gap="xs">{notes}</Stack>
      {view.trend && <Trend {...view.trend} />}
      {view.tables.map((table) => (
        <ReportRows key={table.name} {...table} startsOpen={READ_IN_FULL.includes(type)} />
      ))}
    </>
  );
}
