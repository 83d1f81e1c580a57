import { useServices } from '../providers/dependencies';
import { useProfile } from '../providers/profile';
import { showError } from '../store/toastStore';

export function useShareBookingLink(): () => void {
  const { shareDialog } = useServices();
  const { publicUrl } = useProfile();
  return () => shareDialog.shareLink(publicUrl).catch(showError);
}
