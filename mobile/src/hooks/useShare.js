import { useToast } from '../components/ui';
import { useServices } from '../services/ServicesContext';

/** Returns a function that opens the share sheet with a message. */
export function useShare() {
  const { sharing } = useServices();
  const { showError } = useToast();
  return (message) => sharing.shareText(message).catch(showError);
}
