import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate, localDateOf } from '@/domain/calendar';
import type { Backup } from '@/domain/model';
import { formatNumber } from '@/domain/units';
import { Cancelled, type Job } from '@/formats/job';
import { readBackup } from '@/formats/readBackup';
import type { PickedFile } from '@/platform/fileTypes';
import type { Stores } from '@/state/Stores';
import { restoreBackup } from '@/state/transfer/backups';
import { Button } from '@/ui/Button';
import { Row, Stack } from '@/ui/layout';
import { Divided } from '@/ui/ListRow';
import { Banner } from '@/ui/notices';
import { openOverlay, useDismiss } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { useStores } from '../useStores';
import { describeDates } from './describe';
import { saveBackup } from './exports';
import { readWithProgress, withProgress } from './withProgress';

const KINDS = [
  ['exercises', 'Own exercises'],
  ['templates', 'Templates'],
  ['goals', 'Goals'],
  ['types', 'Own types'],
  ['categories', 'Own categories'],
] as const;

function RestoreSheet({ backup }: { backup: Backup }): ReactElement {
  const stores = useStores();
  const { db } = stores;
  const dismiss = useDismiss();
  const [hasFailed, setHasFailed] = useState(false);
  const counts = [
    { label: 'Workouts', here: db.history?.flat().length ?? 0, saved: backup.workouts.length },
    ...KINDS.map(([name, label]) => ({ label, here: db.get(name).length, saved: backup[name].length })),
  ].filter(({ here, saved }, index) => index === 0 || here + saved > 0);
  const hasData = counts.some(({ here }) => here > 0);
  const dates = backup.workouts.map(({ date }) => date).sort();

  async function restore(job: Job): Promise<void> {
    try {
      await restoreBackup(stores, backup, job);
    } catch (error) {
      return setHasFailed(!(error instanceof Cancelled));
    }
    dismiss();
    showToast({ title: 'Backup restored' });
  }

  return (
    <Sheet
      title="Restore this backup?"
      subtitle={`Made on ${formatDate(localDateOf(backup.createdAt), 'dayAndYear')}`}
      footer={
        <>
          <Button
            large
            look={hasData ? 'danger' : 'primary'}
            label={hasData ? 'Replace everything' : 'Restore'}
            onPress={() => withProgress('Restoring the backup', restore)}
          />
          {hasData && <Button large label="Back up this device first" onPress={() => saveBackup(stores)} />}
        </>
      }
    >
      {hasFailed && (
        <Banner
          alert
          look="danger"
          title="The backup could not be stored"
          message="Nothing has changed. Free some space and try again."
        />
      )}
      <Divided>
        <Row aria-hidden style={styles.row}>
          <Stack grow />
          <Text variant="caption" tone="muted" style={styles.count}>
            Here now
          </Text>
          <Text variant="caption" tone="muted" style={styles.count}>
            Backup
          </Text>
        </Row>
        {counts.map(({ label: kind, here, saved }) => (
          <Row
            key={kind}
            accessible
            role="group"
            aria-label={`${kind}: ${here} here now, ${saved} in the backup`}
            style={styles.row}
          >
            <Stack grow>
              <Text>{kind}</Text>
            </Stack>
            <Text tabular tone="muted" style={styles.count}>
              {formatNumber(here)}
            </Text>
            <Text tabular variant="strong" style={styles.count}>
              {formatNumber(saved)}
            </Text>
          </Row>
        ))}
      </Divided>
      <Text variant="caption" tone="muted">
        {dates.length > 0 && `Its workouts span ${describeDates(dates[0], dates.at(-1))}. `}
        It takes the place of all that is on this device, settings included, and that cannot be undone.
      </Text>
    </Sheet>
  );
}

export async function previewRestore(stores: Stores, file: PickedFile): Promise<void> {
  const backup = await readWithProgress('Checking the backup', 'Nothing was restored', async (job) => {
    await stores.db.loadHistory();
    return readBackup(file, job);
  });
  if (backup) await openOverlay(() => <RestoreSheet backup={backup} />);
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  count: { minWidth: 68, textAlign: 'right' },
});
