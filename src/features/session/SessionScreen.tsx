import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '../routes';

export function SessionScreen({ navigation }: ScreenProps<'Session'>): ReactElement {
  return (
    <Screen title="Session" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
