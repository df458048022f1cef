import { pacer } from '@fuel-station/core/pace.js';
import { reportDocument } from '@fuel-station/core/printing/reportPages.js';
import { reportOnPhone } from '@fuel-station/core/reports/onPhone.js';
import { reportView } from '@fuel-station/core/reports/view.js';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  useApi,
  useLoaded,
  useLocale,
  useMaster,
  usePhone,
  usePrinter,
  useSync,
  useUserName,
} from '..';

function useResult(filters) {
  const phone = usePhone();
  const api = useApi();
  const { online } = useSync();
  const [progress, setProgress] = useState();
  const running = useRef();

  const load = useCallback(() => {
    running.current?.abort();
    running.current = new AbortController();
    setProgress(undefined);
    const { period, shift, ...query } = filters;
    return reportOnPhone(
      phone,
      { ...query, shiftId: shift?.id },
      { api: online && api, signal: running.current.signal, onProgress: pacer(setProgress) },
    );
  }, [phone, api, online, filters]);
  useEffect(() => () => running.current?.abort(), []);

  return { ...useLoaded(load), progress };
}

/** The report that the filters ask for, in the user's words, and the ways to put it on paper. */
export function useReport(filters) {
  const locale = useLocale();
  const master = useMaster();
  const userName = useUserName();
  const { print, save, isPrinting } = usePrinter();
  const [printProgress, setPrintProgress] = useState();
  const { value, error, progress, reload } = useResult(filters);
  const view = useMemo(
    () => value && reportView(filters, value, { master, locale }),
    [filters, value, master, locale],
  );

  function render({ now }, fonts) {
    const by = { user: userName, time: locale.dateTime(now()) };
    const printedBy = locale.t('reports.printedBy', by);
    const options = { locale, fonts, printedBy, onProgress: pacer(setPrintProgress) };
    return reportDocument(view, options).finally(() => setPrintProgress(undefined));
  }

  return {
    view,
    error,
    progress,
    reload,
    isPrinting,
    printProgress,
    print: () => print({ render }),
    exportPdf: () => save({ render }),
  };
}
