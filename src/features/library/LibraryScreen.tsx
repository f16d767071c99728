import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';

export function LibraryScreen(): ReactElement {
  return <Screen title="Library">{null}</Screen>;
}
