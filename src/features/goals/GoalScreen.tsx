import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '../routes';

export function GoalScreen({ navigation }: ScreenProps<'Goal'>): ReactElement {
  return (
    <Screen title="Goal" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
