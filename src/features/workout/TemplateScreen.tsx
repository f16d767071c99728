import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import type { ScreenProps } from '../routes';

export function TemplateScreen({ navigation }: ScreenProps<'Template'>): ReactElement {
  return (
    <Screen title="Template" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
