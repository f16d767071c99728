import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { applyFilter, type Browsable, type Filter } from '@/domain/library/browse';
import { Chip } from '@/ui/fields/Chip';
import { choose, type Option } from '@/ui/overlay/dialogs';
import { SportBadge } from '@/ui/sport';
import { useStores } from '../useStores';

interface FilterChipProps {
  label: string;
  allLabel: string;
  value: string | null;
  /** Worked out only when the chip is tapped. */
  options: () => Option<string>[];
  chosenName: string | undefined;
  onChange: (id: string | null) => void;
}

function FilterChip({
  label,
  allLabel,
  value,
  options,
  chosenName,
  onChange,
}: FilterChipProps): ReactElement {
  async function pick(): Promise<void> {
    const picked = await choose<string | null>(
      label,
      [{ value: null, label: allLabel }, ...options()],
      value,
    );
    if (picked !== undefined) onChange(picked);
  }
  return (
    <Chip
      role="button"
      aria-checked={undefined}
      aria-label={`Filter by ${label.toLowerCase()}: ${chosenName ?? allLabel}`}
      label={chosenName ?? label}
      icon={ChevronDown}
      isOn={value !== null}
      onPress={pick}
    />
  );
}

interface FilterChipsProps {
  items: readonly Browsable[];
  filter: Filter;
  onChange: (filter: Filter) => void;
}

/** Each chip offers only what would leave something in the list. */
export const FilterChips = observer(function FilterChips({ items, filter, onChange }: FilterChipsProps) {
  const { catalog } = useStores();
  const finds = (change: Partial<Filter>): boolean => applyFilter(items, { ...filter, ...change }).length > 0;
  return (
    <>
      <FilterChip
        label="Type"
        allLabel="All types"
        value={filter.typeId}
        chosenName={filter.typeId ? catalog.type(filter.typeId).name : undefined}
        options={() =>
          catalog.types
            .filter(({ id }) => finds({ typeId: id }))
            .map((type) => ({
              value: type.id,
              label: type.name,
              leading: <SportBadge type={type} size={28} />,
            }))
        }
        onChange={(typeId) => onChange({ ...filter, typeId })}
      />
      <FilterChip
        label="Category"
        allLabel="All categories"
        value={filter.categoryId}
        chosenName={catalog.category(filter.categoryId)?.name}
        options={() =>
          catalog.categories
            .filter(({ id }) => finds({ categoryId: id }))
            .map(({ id, name }) => ({ value: id, label: name }))
        }
        onChange={(categoryId) => onChange({ ...filter, categoryId })}
      />
    </>
  );
});
