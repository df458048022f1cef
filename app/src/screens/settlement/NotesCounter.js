import { denominationsOf } from '@fuel-station/core/settlement/notes.js';
import { useRef } from 'react';
import { FieldFrame, Grid, NumberField } from '../../components';
import { useLocale } from '../../hooks';

export function NotesCounter({ currency, notes = {}, problems, onChange }) {
  const { t, number, money } = useLocale();
  const inputs = useRef([]);
  const field = `drawers.${currency.id}`;
  return (
    <FieldFrame problem={problems[field]} hint={t('settlement.cash.notesHint')}>
      <Grid columns={3} wideColumns={5} gap="sm">
        {denominationsOf(currency).map((value, index) => {
          const face = value.includes('.') ? money(value, currency) : number(value);
          return (
            <NumberField
              key={value}
              ref={(input) => {
                inputs.current[index] = input;
              }}
              label={`${face} ×`}
              accessibilityLabel={t('settlement.cash.pieces', { face, code: currency.code })}
              inputMode="numeric"
              enterKeyHint="next"
              value={notes[value]}
              problem={problems[`${field}.${value}`]}
              onChangeText={(pieces) => onChange({ ...notes, [value]: pieces })}
              onSubmitEditing={() => inputs.current[index + 1]?.focus()}
            />
          );
        })}
      </Grid>
    </FieldFrame>
  );
}
