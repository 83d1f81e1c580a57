import X from 'lucide-react-native/icons/x';
import {
  type ComponentRef,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_HEIGHT_FRACTION = 0.82;
const HANDLE_HEIGHT = 16;

/** iOS freezes when a modal is presented in the frame that dismisses another. */
const DISMISSAL_DELAY_MS = 80;

/** Closes the sheet. `afterClose` runs once it is safe to present another sheet or a system picker. */
export type CloseSheet = (afterClose?: () => void) => void;

interface Props {
  title: string;
  /** Called when the sheet has closed. The parent then unmounts it. */
  onClose(): void;
  /** Gives the full height to children that scroll themselves. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
  children(close: CloseSheet): ReactNode;
}

/** A bottom sheet for a picker or a menu. It opens when it mounts. */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  children,
}: Props) {
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const afterCloseRef = useRef<() => void>(undefined);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const { height: windowHeight } = useWindowDimensions();
  const { bottom: bottomInset } = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.open();
  }, []);

  const close: CloseSheet = afterClose => {
    afterCloseRef.current = afterClose;
    sheetRef.current?.close();
  };

  const handleClose = () => {
    onClose();
    if (afterCloseRef.current) {
      setTimeout(afterCloseRef.current, DISMISSAL_DELAY_MS);
      afterCloseRef.current = undefined;
    }
  };

  const fittedHeight =
    HANDLE_HEIGHT + headerHeight + contentHeight + bottomInset;

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      height={windowHeight * MAX_HEIGHT_FRACTION}
      closeDuration={160}
      onClose={handleClose}
      customStyles={{
        wrapper: styles.backdrop,
        container: [
          styles.sheet,
          { paddingBottom: bottomInset },
          !isFullHeight && { maxHeight: fittedHeight },
        ],
        draggableIcon: styles.handle,
      }}
    >
      <View
        style={styles.header}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <AppText
          role="heading"
          variant="barTitle"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="plain"
          onPress={close}
        />
      </View>
      {isFullHeight ? (
        children(close)
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
        >
          {children(close)}
        </ScrollView>
      )}
    </RBSheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { paddingTop: 60, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    height: 4,
    marginTop: 8,
    marginBottom: 4,
    backgroundColor: colors.switchTrack,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
