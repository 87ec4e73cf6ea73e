import {useState} from 'react';
import {useAppearance} from '../../context/AppearanceContext';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {ValidRow} from '../../services/csv/customerRows';
import {importCustomers} from '../../services/csv/importCustomers';
import {
  pickCsvFile,
  previewCustomerImport,
  type ImportPreview,
} from '../../services/csv/importPreview';

/** The state of an import: choose a file, check its preview, save the new rows. */
export function useCustomerImport() {
  const {language} = useAppearance();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  // From 0 to 1 while rows are read or saved; null while the file picker is open.
  const [progress, setProgress] = useState<number | null>(null);

  const save = useWriteMutation((workspace, rows: ValidRow[]) => {
    setProgress(0);
    return importCustomers(workspace, {
      rows,
      language,
      onProgress: setProgress,
    });
  });

  const selection = useWriteMutation(
    async workspace => {
      setProgress(null);
      const file = await pickCsvFile(workspace.platform.externalApps);
      if (file) {
        save.reset();
        setPreview(null);
        setProgress(0);
        setPreview(await previewCustomerImport(workspace, file, setProgress));
      }
    },
    {onError: () => setPreview(null)},
  );

  const isPending = selection.isPending || save.isPending;
  return {preview, progress: isPending ? progress : null, selection, save};
}
