import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '../routes';

export function ExerciseScreen({ navigation }: ScreenProps<'Exercise'>): ReactElement {
  return (
    <Screen title="Exercise" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
