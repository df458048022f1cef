import { useRef } from 'react';
import { ClosingCard } from './ClosingCard';

/** A card a reading, for a form's `closings`. The keyboard's Next key walks down the meters. */
export function ClosingCards({ readings, form, label }) {
  const fields = useRef([]);
  return readings.map((reading, index) => (
    <ClosingCard
      key={reading.id}
      reading={reading}
      label={label}
      input={{
        ref: (field) => {
          fields.current[index] = field;
        },
        enterKeyHint: index + 1 < readings.length ? 'next' : 'done',
        onSubmitEditing: () => fields.current[index + 1]?.focus(),
      }}
      {...form.row('closings', reading.id)}
    />
  ));
}
