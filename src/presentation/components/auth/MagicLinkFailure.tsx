import Clock from 'lucide-react-native/icons/clock';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { ConnectionError, hasErrorCode } from '../../../data/api/ApiError';
import { t } from '../../i18n';
import { describeError } from '../../i18n/errorText';
import { useSessionStore } from '../../store/sessionStore';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface Props {
  error: Error;
  onRetry(): void;
  onClose(): void;
}

function describeFailure(error: unknown) {
  if (hasErrorCode(error, 'code_expired')) {
    return {
      icon: Clock,
      title: t('auth.magicLink.expiredTitle'),
      message: t('auth.magicLink.expiredMessage'),
    };
  }
  if (hasErrorCode(error, 'code_used')) {
    return {
      icon: Link2Off,
      title: t('auth.magicLink.usedTitle'),
      message: t('auth.magicLink.usedMessage'),
    };
  }
  return {
    icon: Link2Off,
    title: t('auth.magicLink.failedTitle'),
    message: describeError(error),
  };
}

export function MagicLinkFailure({ error, onRetry, onClose }: Props) {
  const isSignedIn = useSessionStore(state => state.status === 'signedIn');
  const canRetry = error instanceof ConnectionError;
  return (
    <EmptyState {...describeFailure(error)}>
      {canRetry && (
        <Button label={t('common.retry')} needsConnection onPress={onRetry} />
      )}
      <Button
        label={t(
          isSignedIn
            ? 'auth.magicLink.backToApp'
            : 'auth.magicLink.backToSignIn',
        )}
        variant={canRetry ? 'secondary' : 'primary'}
        onPress={onClose}
      />
    </EmptyState>
  );
}
