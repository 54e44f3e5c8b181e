import { useState } from 'react';

import { useExportAccountMutation } from '../../api/accounts';
import { useServices } from '../../services/ServicesContext';

/** `exportData` downloads the account's data and opens the share sheet with it. */
export function useDataExport() {
  const { sharing } = useServices();
  const [exportAccount] = useExportAccountMutation();
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState(null);

  async function exportData() {
    setIsExporting(true);
    setError(null);
    try {
      const text = JSON.stringify(await exportAccount().unwrap(), null, 2);
      await sharing.shareFile({ name: 'mateada-export.json', mimeType: 'application/json', text });
    } catch (exportError) {
      setError(exportError);
    }
    setIsExporting(false);
  }

  return { exportData, isExporting, error };
}
