import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore, useStores } from '../../hooks/useStores';
import { printReport } from '../../stores/report/printReport';
import { waitForPaint } from '../../utils/waitForPaint';

/**
 * Keeps a PDF of the report up to date while the screen is in front. `status` is
 * 'generating', 'failed' or 'ready', and is 'ready' only for the current inputs.
 */
export function useReportPdf(project, kind) {
  const services = useServices();
  const { rollPlans } = useStores();
  const isFocused = useIsFocused();
  const units = useSettingsStore(state => state.units);
  const paperSize = useSettingsStore(state => state.paperSize);
  const business = useSettingsStore(state => state.business);
  const inputs = useMemo(
    () => ({ project, kind, settings: { units, paperSize, business } }),
    [project, kind, units, paperSize, business],
  );
  const [result, setResult] = useState(null);
  const isCurrent = result?.inputs === inputs;
  const uri = result?.uri;

  const deleteFile = useCallback(
    // The system clears the cache directory if this fails.
    fileUri => services.files.deleteFile(fileUri).catch(() => {}),
    [services],
  );

  useEffect(() => {
    if (isCurrent || !isFocused) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    // Building a long report blocks the thread, so its loading state is drawn first.
    waitForPaint()
      .then(() => printReport({ ...inputs, services, rollPlans, signal }))
      .then(
        printed =>
          signal.aborted
            ? deleteFile(printed.uri)
            : setResult({ ...printed, inputs, status: 'ready' }),
        error => {
          if (!signal.aborted) {
            services.crashReporter.reportError(error);
            setResult({ inputs, status: 'failed' });
          }
        },
      );
    return () => controller.abort();
  }, [inputs, isCurrent, isFocused, services, rollPlans, deleteFile]);

  useEffect(
    () => () => {
      if (uri) {
        deleteFile(uri);
      }
    },
    [uri, deleteFile],
  );

  const markFailed = useCallback(
    () => setResult({ inputs, status: 'failed' }),
    [inputs],
  );

  return {
    ...(isCurrent ? result : { status: 'generating' }),
    markFailed,
    retry: () => setResult(null),
  };
}
