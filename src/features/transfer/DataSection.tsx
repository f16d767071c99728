import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import List from 'lucide-react-native/icons/list';
import Import from 'lucide-react-native/icons/import';
import Save from 'lucide-react-native/icons/save';
import Table from 'lucide-react-native/icons/table';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { formatNearDate, localDateOf } from '@/domain/calendar';
import type { IsoDate, LastBackup } from '@/domain/model';
import { files } from '@/platform/files';
import type { Stores } from '@/state/Stores';
import { isBackupDue, recentMonths } from '@/state/transfer/unsaved';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { ListRow, ListSection } from '@/ui/ListRow';
import { Banner } from '@/ui/notices';
import { openOverlay } from '@/ui/overlay/overlays';
import { showError } from '@/ui/toast';
import { useStores } from '../useStores';
import { saveBackup, saveSetAside } from './exports';
import { PastImportsSheet } from './PastImportsSheet';

function describeLastBackup(lastBackup: LastBackup | null, today: IsoDate): string {
  if (!lastBackup) return 'No backup yet';
  const date = localDateOf(lastBackup.at);
  return `Last backup: ${date === today ? 'today' : formatNearDate(date, today)}`;
}

// The picker opens first, while the browser still counts the tap. The readers load once there is a file.

async function importWorkouts(stores: Stores): Promise<void> {
  const picked = await files.pick({ multiple: true });
  if (picked.length > 0) await (await import('./onDemand')).previewImport(stores, picked);
}

async function restore(stores: Stores): Promise<void> {
  const [picked] = await files.pick({ multiple: false });
  if (picked) await (await import('./onDemand')).previewRestore(stores, picked);
}

export const DataSection = observer(function DataSection() {
  const stores = useStores();
  const { db, clock } = stores;
  const [hasSetAside, setHasSetAside] = useState(false);
  const { generation } = db;
  const { setAsideCount } = db.health;
  useEffect(() => {
    db.loadMonths(recentMonths(stores)).catch(showError);
    db.readSetAside().then((records) => setHasSetAside(records.size > 0), showError);
  }, [stores, db, generation, setAsideCount]);
  const importCount = db.get('imports').length;

  return (
    <Stack gap="sm">
      <ListSection title="Your data">
        <ListRow
          title="Save a backup"
          subtitle={describeLastBackup(db.get('lastBackup'), clock.today)}
          leading={<Icon glyph={Save} tone="muted" />}
          onPress={() => saveBackup(stores)}
        />
        <ListRow
          title="Restore a backup"
          leading={<Icon glyph={ArchiveRestore} tone="muted" />}
          onPress={() => restore(stores)}
        />
        <ListRow
          title="Import workouts"
          subtitle="Strong, Hevy, FitNotes, Strava, Garmin, FIT, GPX, TCX or a zip"
          leading={<Icon glyph={Import} tone="muted" />}
          onPress={() => importWorkouts(stores)}
        />
        {importCount > 0 && (
          <ListRow
            title="Past imports"
            value={String(importCount)}
            chevron
            leading={<Icon glyph={List} tone="muted" />}
            onPress={() => openOverlay(() => <PastImportsSheet />)}
          />
        )}
        <ListRow
          title="Export as CSV"
          subtitle="A row per set, for a spreadsheet"
          leading={<Icon glyph={Table} tone="muted" />}
          onPress={async () => (await import('./onDemand')).saveCsv(stores)}
        />
        {hasSetAside && (
          <ListRow
            title="Save damaged records"
            subtitle="What could not be read, just as it was found"
            leading={<Icon glyph={TriangleAlert} tone="muted" />}
            onPress={() => saveSetAside(stores)}
          />
        )}
      </ListSection>
      {isBackupDue(stores) && (
        <Banner
          title="A good time for a backup"
          message="Your latest workouts are only on this device."
          action={{ label: 'Back up', onPress: () => saveBackup(stores) }}
        />
      )}
    </Stack>
  );
});
