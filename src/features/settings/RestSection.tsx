import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { restSchema } from '@/domain/model';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/fields/Input';
import { NumberInput } from '@/ui/fields/NumberField';
import { wholeFormat } from '@/ui/fields/numberFormats';
import { SwitchRow } from '@/ui/fields/SwitchRow';
import { Stack } from '@/ui/layout';
import { ListRow, ListSection } from '@/ui/ListRow';
import type { Action } from '@/ui/Tappable';
import { useStores } from '../useStores';

export const RestSection = observer(function RestSection() {
  const { db, settings, cues } = useStores();
  const { notifications, exactAlarms } = cues.permission ?? {};
  // A page cannot open its browser's settings.
  const isOutOfReach = notifications === 'blocked' && Platform.OS === 'web';
  return (
    <ListSection title="Rest timer">
      {/* Refused text stays in the field, but not past a restore or "Delete all data". */}
      <DefaultRest key={db.generation} />
      <SwitchRow
        label="Sound"
        detail="Play a tone when time is up"
        value={settings.current.restSound}
        onChange={(restSound) => settings.update({ restSound })}
      />
      {notifications === 'granted' ? (
        <ListRow title="Notifications" value="On" />
      ) : (
        <ListRow
          title="Notifications are off"
          subtitle={`Allow them${isOutOfReach ? ' in your browser’s settings for this site' : ''} to be told when a rest ends while you are in another app.`}
          trailing={
            !isOutOfReach &&
            allowButton('notifications', notifications === 'blocked', () => cues.requestNotifications())
          }
        />
      )}
      {exactAlarms === 'granted' && <ListRow title="Exact alarms" value="On" />}
      {exactAlarms === 'denied' && (
        <ListRow
          title="Exact alarms are off"
          subtitle="Without them, Android may tell you long after a rest has ended."
          trailing={allowButton('exact alarms', true, () => cues.requestExactAlarms())}
        />
      )}
    </ListSection>
  );
});

function allowButton(what: string, opensSettings: boolean, onPress: Action): ReactElement {
  const hint = opensSettings ? 'Opens the phone’s settings' : undefined;
  return (
    <Button
      look="primary"
      label="Allow"
      aria-label={`Allow ${what}`}
      accessibilityHint={hint}
      onPress={onPress}
    />
  );
}

const DefaultRest = observer(function DefaultRest() {
  const { settings } = useStores();
  const [problem, setProblem] = useState<string | null>(null);
  return (
    <Stack style={problem !== null && styles.withProblem}>
      <ListRow
        title="Default rest"
        subtitle="In seconds; 0 for no timer"
        trailing={
          <NumberInput
            required
            label="Default rest"
            schema={restSchema}
            format={wholeFormat}
            value={settings.current.defaultRestSec}
            style={styles.seconds}
            onProblem={setProblem}
            onChange={(seconds) => seconds !== null && settings.update({ defaultRestSec: seconds })}
          />
        }
      />
      <FieldError message={problem} />
    </Stack>
  );
});

const styles = StyleSheet.create({
  seconds: { width: 80, marginVertical: 6, textAlign: 'center', fontWeight: '600' },
  withProblem: { paddingBottom: 8 },
});
