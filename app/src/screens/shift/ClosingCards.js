import { useNextKey } from '../../hooks/useNextKey';
import { ClosingCard } from './ClosingCard';

/** A card a reading, for a form's `closings`. */
export function ClosingCards({ readings, form, label }) {
  const inputAt = useNextKey(readings.length);
  return readings.map((reading, index) => (
    <ClosingCard
      key={reading.id}
      reading={reading}
      label={label}
      input={inputAt(index)}
      {...form.row('closings', reading.id)}
    />
  ));
}
