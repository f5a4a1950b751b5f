import type { FormikValues } from 'formik';
import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { Form } from './useForm';

interface ScrollToError<Name> {
  /** Pass to `ScrollScreen`. */
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The `onLayout` of a direct child of the screen that contains `names`. */
  trackFields(...names: Name[]): (event: LayoutChangeEvent) => void;
}

/** Scrolls a long form to its first error when a submission ends. */
export function useScrollToError<Values extends FormikValues>(
  form: Form<Values>,
): ScrollToError<keyof Values & string> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<keyof Values & string, number>());
  const handledSubmitCountRef = useRef(0);

  useEffect(() => {
    if (
      form.isSubmitting ||
      form.submitCount === handledSubmitCountRef.current
    ) {
      return;
    }
    handledSubmitCountRef.current = form.submitCount;
    const errorOffsets = [...offsetsRef.current]
      .filter(([name]) => form.getError(name))
      .map(([, offset]) => offset);
    if (errorOffsets.length > 0) {
      scrollRef.current?.scrollTo({ y: Math.min(...errorOffsets) });
    }
  });

  return {
    scrollRef,
    trackFields:
      (...names) =>
      ({ nativeEvent }) =>
        names.forEach(name =>
          offsetsRef.current.set(name, nativeEvent.layout.y),
        ),
  };
}
