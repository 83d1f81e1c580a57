import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** A screen with one message in its middle. It needs no navigator. */
export function CenteredScreen({ children }: PropsWithChildren) {
  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: 96 },
});
