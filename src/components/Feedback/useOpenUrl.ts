import { useServices } from '../../runtime/RuntimeContext';
import { useToast } from './useToast';

/** Returns a function that opens a page in the browser, or shows the failure. */
export function useOpenUrl(): (url: string) => void {
  const { openUrl } = useServices();
  const toast = useToast();
  return url => openUrl(url).catch(toast.showError);
}
