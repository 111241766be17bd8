import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FieldHandle {
  /** Fields are visited by ascending `order`, and then in the order in which they mounted. */
  order: number;
  focus(): void;
  /** Scrolls the field clear of the keyboard. */
  reveal(): void;
}

interface FocusState {
  focusedField: FieldHandle | null;
  previousField: FieldHandle | null;
  nextField: FieldHandle | null;
}

/** Tracks the fields of one screen, for the Previous / Next / Done bar. */
export interface FieldNavigator {
  store: StoreApi<FocusState>;
  /** Returns the function that removes `field`. */
  registerField(field: FieldHandle): () => void;
  handleFocus(field: FieldHandle): void;
  handleBlur(field: FieldHandle): void;
}

export function createFieldNavigator(): FieldNavigator {
  const store = createStore<FocusState>(() => ({
    focusedField: null,
    previousField: null,
    nextField: null,
  }));
  const fields = new Set<FieldHandle>();

  function setFocusedField(focusedField: FieldHandle | null): void {
    const orderedFields = [...fields].sort((first, second) => first.order - second.order);
    const index = orderedFields.findIndex((field) => field === focusedField);
    store.setState({
      focusedField,
      previousField: orderedFields[index - 1] ?? null,
      nextField: orderedFields[index + 1] ?? null,
    });
  }

  function updateAdjacentFields(): void {
    const { focusedField } = store.getState();
    if (focusedField !== null) setFocusedField(focusedField);
  }

  function handleBlur(field: FieldHandle): void {
    if (store.getState().focusedField === field) setFocusedField(null);
  }

  return {
    store,
    registerField(field) {
      fields.add(field);
      updateAdjacentFields();
      // A field with `autoFocus` can have the focus before it is registered.
      if (store.getState().focusedField === field) field.reveal();
      return () => {
        fields.delete(field);
        handleBlur(field);
        updateAdjacentFields();
      };
    },
    handleFocus(field) {
      setFocusedField(field);
      field.reveal();
    },
    handleBlur,
  };
}

export const FieldNavigatorContext = createContext<FieldNavigator | null>(null);

export function useFieldNavigator(): FieldNavigator {
  const navigator = useContext(FieldNavigatorContext);
  if (navigator === null) throw new Error('useFieldNavigator requires a Screen ancestor');
  return navigator;
}
