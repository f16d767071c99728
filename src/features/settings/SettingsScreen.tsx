import type { ReactElement } from 'react';
import { ListRow, ListSection } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ProSection, showPrivacy } from '../paywall';
import { DataSection } from '../transfer';
import { DeleteAllRow } from './DeleteAllRow';
import { RestSection } from './RestSection';
import { TrainingSection } from './TrainingSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <TrainingSection />
      <RestSection />
      <ProSection />
      <DataSection />
      <ListSection title="Privacy">
        <ListRow
          chevron
          title="Privacy policy"
          subtitle="No account, and nothing collected"
          onPress={showPrivacy}
        />
        <DeleteAllRow />
      </ListSection>
    </Screen>
  );
}
