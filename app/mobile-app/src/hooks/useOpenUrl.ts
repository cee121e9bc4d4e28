import { commonStrings } from '@/i18n/common.strings';
import { useServices } from './useAppContext';
import { useToast } from './useToast';

/** Returns a function that opens a URL in another app, and tells the user if none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { linking } = useServices();
  const showToast = useToast();
  return (url) => {
    linking.openUrl(url).catch(() => showToast({ message: commonStrings.linkFailed }));
  };
}
