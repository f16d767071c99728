import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';

export function GoalsScreen(): ReactElement {
  return <Screen title="Goals">{null}</Screen>;
}
