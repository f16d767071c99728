import type { ReactElement } from 'react';
import type { Range } from '@/domain/progress/ranges';
import { Segmented } from '@/ui/fields/Segmented';

const RANGES = [
  { value: '4w', label: '4 wk' },
  { value: '12w', label: '12 wk' },
  { value: '6m', label: '6 mo' },
  { value: '1y', label: '1 yr' },
  { value: 'all', label: 'All' },
] as const;

interface RangePickerProps {
  value: Range;
  onChange: (range: Range) => void;
}

export function RangePicker(props: RangePickerProps): ReactElement {
  return <Segmented label="Range" options={RANGES} {...props} />;
}
