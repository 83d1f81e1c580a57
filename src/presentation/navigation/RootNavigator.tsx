import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MagicLinkModal } from '../components/auth/MagicLinkModal';
import { CrashBoundary } from '../components/common/CrashBoundary';
import { useMagicLinkToken } from '../hooks/useMagicLinkToken';
import { useSessionLifecycle } from '../hooks/useSession';
import { subscribeToSignOut, useSessionStore } from '../store/sessionStore';
import { signedOutScreens } from './accountScreens';
import { SignedInNavigator } from './SignedInNavigator';
import { StackContainer } from './StackContainer';

/** Differs between two sessions even if no render happens between them, as when a link switches accounts. */
function useSessionKey(): number {
  const [signOutCount, setSignOutCount] = useState(0);
  useEffect(
    () => subscribeToSignOut(() => setSignOutCount(count => count + 1)),
    [],
  );
  return signOutCount;
}

export function RootNavigator() {
  useSessionLifecycle();
  const status = useSessionStore(state => state.status);
  const sessionKey = useSessionKey();
  const { token, dismissToken } = useMagicLinkToken();

  if (status === 'restoring') {
    return null;
  }
  return (
    <CrashBoundary>
      <View aria-hidden={token !== undefined} style={styles.navigator}>
        {status === 'signedIn' ? (
          <SignedInNavigator key={sessionKey} />
        ) : (
          <StackContainer>{signedOutScreens}</StackContainer>
        )}
      </View>
      {token !== undefined && (
        <MagicLinkModal key={token} token={token} onClose={dismissToken} />
      )}
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({ navigator: { flex: 1 } });
