import without from 'lodash/without';
import { useCallback, useMemo, useState } from 'react';
import { PromptOutlet } from '../components/Dialog';
import { AskContext, PromptContext } from './contexts';

/** Holds the prompts of `useDialog`, and shows them one at a time. */
export function DialogProvider({ children }) {
  const [prompts, setPrompts] = useState([]);
  const [outletIds, setOutletIds] = useState([]);

  const ask = useCallback(
    ({ choices, ...words }) =>
      new Promise((resolve) => {
        const answerWith = (value) => () => {
          setPrompts((waiting) => without(waiting, prompt));
          resolve(value);
        };
        const prompt = {
          ...words,
          actions: choices.map(({ value, ...button }) => ({
            ...button,
            onPress: answerWith(value),
          })),
          onClose: answerWith(undefined),
        };
        setPrompts((waiting) => [...waiting, prompt]);
      }),
    [],
  );

  const addOutlet = useCallback((id) => {
    setOutletIds((ids) => [...ids, id]);
    return () => setOutletIds((ids) => without(ids, id));
  }, []);

  const shown = useMemo(
    () => ({ prompt: prompts[0], outletId: outletIds.at(-1), addOutlet }),
    [prompts, outletIds, addOutlet],
  );

  return (
    <AskContext value={ask}>
      <PromptContext value={shown}>
        <PromptOutlet />
        {children}
      </PromptContext>
    </AskContext>
  );
}
