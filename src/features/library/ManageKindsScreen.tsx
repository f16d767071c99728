import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '../routes';

export function ManageKindsScreen({ navigation }: ScreenProps<'ManageKinds'>): ReactElement {
  return (
    <Screen title="Types & categories" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
