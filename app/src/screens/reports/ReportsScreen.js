import { REPORT_TYPES, SUBJECTS } from '@fuel-station/core/reports/definitions.js';
import { Button, Screen, Segmented } from '../../components';
import { useIsWide, useLocale } from '../../hooks';
import { useReport } from '../../hooks/reports/useReport';
import { useReportFilters } from '../../hooks/reports/useReportFilters';
import { FilterCard, FilterFields } from './Filters';
import { Preview, Progress } from './Preview';

export function ReportsScreen() {
  const { t } = useLocale();
  const isWide = useIsWide();
  const filtering = useReportFilters();
  const report = useReport(filtering.filters);
  const cannotPrint = !report.view?.tables.length || report.isPrinting;

  const switchFor = (field, values) => (
    <Segmented
      label={t(`reports.${field}`)}
      options={values.map((value) => ({ value, label: t(`reports.${field}s.${value}`) }))}
      value={filtering.filters[field]}
      onChange={(value) => filtering.change({ [field]: value })}
    />
  );

  return (
    <Screen
      title={t('reports.title')}
      onRefresh={report.reload}
      top={
        report.printProgress && (
          <Progress label={t('reports.makingPages')} {...report.printProgress} />
        )
      }
      panel={isWide && <FilterFields {...filtering} />}
      footer={
        <>
          <Button
            kind="secondary"
            icon="print-outline"
            label={t('print.print')}
            disabled={cannotPrint}
            onPress={report.print}
          />
          <Button
            icon="share-outline"
            label={t('reports.exportPdf')}
            disabled={cannotPrint}
            onPress={report.exportPdf}
          />
        </>
      }
    >
      {switchFor('subject', SUBJECTS)}
      {switchFor('type', REPORT_TYPES)}
      {!isWide && <FilterCard {...filtering} />}
      <Preview {...report} type={filtering.filters.type} />
    </Screen>
  );
}
