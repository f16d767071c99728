import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { WEEKDAY_NAMES } from '@/domain/calendar';
import { barbellFor } from '@/domain/plates';
import { Segmented } from '@/ui/fields/Segmented';
import { SwitchRow } from '@/ui/fields/SwitchRow';
import { Stack } from '@/ui/layout';
import { ListRow, ListSection } from '@/ui/ListRow';
import { choose } from '@/ui/overlay/dialogs';
import { openOverlay } from '@/ui/overlay/overlays';
import { space } from '@/ui/tokens';
import { useStores } from '../useStores';
import { BarbellSheet } from './BarbellSheet';

const UNIT_SYSTEMS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const WEEKDAYS = WEEKDAY_NAMES.map((label, value) => ({ value, label }));
const FROM_MONDAY = [...WEEKDAYS.slice(1), ...WEEKDAYS.slice(0, 1)];

export const TrainingSection = observer(function TrainingSection() {
  const { settings } = useStores();
  const { current, units } = settings;

  async function chooseWeekStart(): Promise<void> {
    const weekStart = await choose('Week starts on', FROM_MONDAY, current.weekStart);
    if (weekStart !== undefined) settings.update({ weekStart });
  }

  return (
    <ListSection title="Training">
      <Stack style={styles.units}>
        <ListRow title="Units" value={`${units.weight} and ${units.distance}`} />
        <Segmented
          label="Units"
          options={UNIT_SYSTEMS}
          value={current.unitSystem}
          onChange={(unitSystem) => settings.update({ unitSystem })}
        />
      </Stack>
      <ListRow
        chevron
        title="Week starts on"
        value={WEEKDAY_NAMES[current.weekStart]}
        onPress={chooseWeekStart}
      />
      <ListRow
        chevron
        title="Bar and plates"
        value={`${barbellFor(current, units.weight).bar} ${units.weight} bar`}
        onPress={() => openOverlay(() => <BarbellSheet />)}
      />
      <SwitchRow
        label="Planning hints"
        detail="Point out days that clash"
        value={current.hints}
        onChange={(hints) => settings.update({ hints })}
      />
    </ListSection>
  );
});

const styles = StyleSheet.create({ units: { paddingBottom: space.md } });
