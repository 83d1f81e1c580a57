import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type PropsWithChildren, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { AppText } from './AppText';
import { InvalidFieldsContext } from './FormContent';
import { Icon } from './Icon';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** The label above a control, and its hint or error below. A group of labelled fields omits `label`. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional = false,
  children,
}: PropsWithChildren<Partial<FieldFrameProps>>) {
  const frameRef = useRef<View>(null);
  const invalidFields = useContext(InvalidFieldsContext);

  useEffect(() => {
    const frame = frameRef.current;
    if (!error || !frame) {
      return;
    }
    invalidFields?.add(frame);
    return () => {
      invalidFields?.delete(frame);
    };
  }, [error, invalidFields]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {label ? (
        <AppText variant="label">
          {label}
          {isOptional && (
            <AppText variant="secondary" style={styles.optional}>
              {' '}
              {t('common.optional')}
            </AppText>
          )}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon glyph={CircleAlert} color="danger" size={15} />
          <AppText variant="secondary" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  optional: { fontWeight: '400' },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
});
