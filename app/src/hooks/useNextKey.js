import { useRef } from 'react';

/** Gives the props for each of `count` fields, by its index, so that Next walks down them. */
export function useNextKey(count) {
  const fields = useRef([]);
  return (index) => ({
    ref: (field) => {
      fields.current[index] = field;
    },
    ...(index + 1 < count && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => fields.current[index + 1].focus(),
    }),
  });
}
