import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { omit } from 'remeda';
import { barbellSchema, MAX_PAIRS, type Barbell } from '@/domain/model';
import { plateRack, withPairs } from '@/domain/plateRack';
import { barbellFor } from '@/domain/plates';
import { countOf } from '@/domain/text';
import type { WeightUnit } from '@/domain/units';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { Segmented } from '@/ui/fields/Segmented';
import { Stepper } from '@/ui/fields/Stepper';
import { Divided } from '@/ui/ListRow';
import { Sheet } from '@/ui/overlay/Sheet';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

const UNITS = [
  { value: 'kg', label: 'kg plates' },
  { value: 'lb', label: 'lb plates' },
] as const;

/** Each unit has its own bar and plates, since an exercise can be in either. Changes are saved as they are made. */
export const BarbellSheet = observer(function BarbellSheet() {
  const { settings } = useStores();
  const offerUndo = useUndo();
  const [unit, setUnit] = useState<WeightUnit>(settings.units.weight);
  // A reset also clears a weight that was refused, which only its field holds.
  const [resets, setResets] = useState(0);
  const { barbells = {} } = settings.current;
  const barbell = barbellFor(settings.current, unit);
  const save = (changed: Barbell): void =>
    void settings.update({ barbells: { ...barbells, [unit]: changed } });

  return (
    <Sheet title="Bar and plates" subtitle="For plates per side and warm-ups">
      <Segmented tabs label="Plates" options={UNITS} value={unit} onChange={setUnit} />
      <NumberField
        key={`${unit} ${resets}`}
        required
        label="Bar"
        unit={unit}
        schema={barbellSchema.shape.bar}
        value={barbell.bar}
        onChange={(bar) => bar !== null && save({ ...barbell, bar })}
      />
      <Divided>
        {plateRack(barbell, unit).map(({ weight, pairs }) => (
          <Stepper
            key={weight}
            label={`${weight} ${unit}`}
            value={pairs}
            min={0}
            max={MAX_PAIRS}
            show={(count) => (count === 0 ? 'None' : countOf(count, 'pair'))}
            onChange={(count) => save(withPairs(barbell, weight, count))}
          />
        ))}
      </Divided>
      <Button
        label="Use a standard gym’s"
        disabled={!barbells[unit]}
        onPress={() => {
          setResets(resets + 1);
          offerUndo('Bar and plates reset', settings.update({ barbells: omit(barbells, [unit]) }));
        }}
      />
    </Sheet>
  );
});
