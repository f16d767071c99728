import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '../routes';

export function HistorySearchScreen({ navigation }: ScreenProps<'HistorySearch'>): ReactElement {
  return (
    <Screen title="Search" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
