import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '../routes';

export function WorkoutScreen({ navigation }: ScreenProps<'Workout'>): ReactElement {
  return (
    <Screen title="Workout" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
