import { type FormikContextType, FormikProvider } from 'formik';
import {
  type ComponentRef,
  createContext,
  type PropsWithChildren,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { ScrollContent } from './ScrollContent';

/** The views of the fields that currently show an error. `FieldFrame` adds its own. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

function measureTop(field: View, container: View): Promise<number> {
  return new Promise(resolve =>
    field.measureLayout(container, (_left, top) => resolve(top)),
  );
}

/** The scrolling body of a form. After a failed submit, it scrolls to the first error. */
export function FormContent<Values>({
  form,
  children,
}: PropsWithChildren<{ form: FormikContextType<Values> }>) {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const containerRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    const container = containerRef.current;
    if (form.isSubmitting || !container || invalidFields.size === 0) {
      return;
    }
    Promise.all(
      Array.from(invalidFields, field => measureTop(field, container)),
    ).then(tops =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, Math.min(...tops) - spacing.lg),
      }),
    );
  }, [form.submitCount, form.isSubmitting, invalidFields]);

  return (
    <FormikProvider value={form}>
      <InvalidFieldsContext value={invalidFields}>
        <ScrollContent ref={scrollRef}>
          <View ref={containerRef} collapsable={false} style={styles.fields}>
            {children}
          </View>
        </ScrollContent>
      </InvalidFieldsContext>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: spacing.lg },
});
