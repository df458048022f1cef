import { denominationsOf } from '@fuel-station/core/settlement/notes.js';
import { FieldFrame, Grid, NumberField } from '../../components';
import { useLocale } from '../../hooks';
import { useNextKey } from '../../hooks/useNextKey';

export function NotesCounter({ currency, notes = {}, problems, onChange }) {
  const { t, number, money } = useLocale();
  const denominations = denominationsOf(currency);
  const inputAt = useNextKey(denominations.length);
  const field = `drawers.${currency.id}`;
  return (
    <FieldFrame problem={problems[field]} hint={t('settlement.cash.notesHint')}>
      <Grid columns={3} wideColumns={5} gap="sm">
        {denominations.map((value, index) => {
          const face = value.includes('.') ? money(value, currency) : number(value);
          return (
            <NumberField
              key={value}
              label={`${face} ×`}
              accessibilityLabel={t('settlement.cash.pieces', { face, code: currency.code })}
              inputMode="numeric"
              value={notes[value]}
              problem={problems[`${field}.${value}`]}
              onChangeText={(pieces) => onChange({ ...notes, [value]: pieces })}
              {...inputAt(index)}
            />
          );
        })}
      </Grid>
    </FieldFrame>
  );
}
