import { useState } from 'react';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { useAccount } from './useAccount';
import { useServices } from './useAppContext';
import { useToast } from './useToast';

const EXPORT_FILE_NAME = 'rambla-data.json';

export function useExportData(): { isExporting: boolean; shareExport(): Promise<void> } {
  const { sharing } = useServices();
  const exportData = useAccount((state) => state.exportData);
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function shareExport(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      await sharing.shareJsonFile(EXPORT_FILE_NAME, await exportData());
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    } finally {
      setIsExporting(false);
    }
  }

  return { isExporting, shareExport };
}
