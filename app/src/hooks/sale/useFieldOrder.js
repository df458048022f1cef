import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSettings } from '..';

/** Moves focus through the sale's fields in the order that Settings gives. */
export function useFieldOrder(isStarting) {
  const { fieldOrder } = useSettings();
  const fields = useRef({});
  const [first] = fieldOrder;

  useEffect(() => {
    // The meters are there to be tapped, and a keyboard or a list would cover them.
    if (isStarting && first !== 'meter') fields.current[first]?.focus();
  }, [isStarting, first]);

  function moveOnFrom(name) {
    const next = fields.current[fieldOrder[fieldOrder.indexOf(name) + 1]];
    if (next) next.focus();
    else Keyboard.dismiss();
  }

  const refOf = (name) => (field) => {
    fields.current[name] = field;
  };

  return {
    moveOnFrom,
    refOf,
    typed: (name) => ({
      ref: refOf(name),
      enterKeyHint: fieldOrder.at(-1) === name ? 'done' : 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => moveOnFrom(name),
    }),
  };
}
