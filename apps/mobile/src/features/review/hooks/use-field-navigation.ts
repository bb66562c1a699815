import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, type View } from 'react-native';
import { KeyboardEvents, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '@/theme';

import type { InvoiceFieldName } from '@shipiao/domain';

interface Focusable {
  focus(): void;
}

export interface FieldNavigation {
  /** The field whose source the preview shows. */
  activeField: InvoiceFieldName | null;
  setActiveField: (name: InvoiceFieldName | null) => void;
  /** Activates a field and scrolls to it, without opening the keyboard. */
  revealField: (name: InvoiceFieldName) => void;
  /** Like `revealField`, and focuses the field if it is a text input. */
  focusField: (name: InvoiceFieldName) => void;
  showOverview: () => void;
  registerScrollView: (scrollView: KeyboardAwareScrollViewRef | null) => void;
  registerContent: (view: View | null) => void;
  registerAnchor: (name: InvoiceFieldName, view: View | null) => void;
  registerInput: (name: InvoiceFieldName, input: Focusable | null) => void;
}

export function useFieldNavigation(): FieldNavigation {
  const [activeField, setActiveField] = useState<InvoiceFieldName | null>(null);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const anchorsRef = useRef(new Map<InvoiceFieldName, View | null>());
  const inputsRef = useRef(new Map<InvoiceFieldName, Focusable | null>());

  function revealField(name: InvoiceFieldName): void {
    setActiveField(name);
    if (!contentRef.current) return;
    anchorsRef.current.get(name)?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xs) });
    });
  }

  // KeyboardAwareScrollView measures the input before the preview shrinks, so it scrolls too far.
  const revealActiveField = useEffectEvent(() => {
    if (activeField) revealField(activeField);
  });
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => revealActiveField());
    return () => subscription.remove();
  }, []);

  return {
    activeField,
    setActiveField,
    revealField,
    focusField(name) {
      const input = inputsRef.current.get(name);
      if (input) input.focus();
      else Keyboard.dismiss();
      revealField(name);
    },
    showOverview() {
      setActiveField(null);
      scrollViewRef.current?.scrollTo({ y: 0 });
    },
    registerScrollView(scrollView) {
      scrollViewRef.current = scrollView;
    },
    registerContent(view) {
      contentRef.current = view;
    },
    registerAnchor: (name, view) => void anchorsRef.current.set(name, view),
    registerInput: (name, input) => void inputsRef.current.set(name, input),
  };
}
