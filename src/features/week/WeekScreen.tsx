import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';

export function WeekScreen(): ReactElement {
  return <Screen title="Week">{null}</Screen>;
}
