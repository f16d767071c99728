import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { restartApp } from '@/platform/restart';
import { StorageError } from '@/platform/types';
import { NewerFormatError } from '@/storage/migrations';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/layout';
import { EmptyState } from '@/ui/notices';
import { Screen } from '@/ui/Screen';

const NEWER = {
  title: 'Your training was saved by a newer version of this app.',
  message: 'It has been left untouched. Update the app to open it.',
};

const UNAVAILABLE = {
  title: 'Storage is not available, so nothing can be opened or saved.',
  message:
    'Nothing has been changed. Check that this device has free space and, in a browser, that this site uses HTTPS and may store data.',
};

const OTHER_TAB = {
  title: 'Hybrid Planner is open in another tab.',
  message: 'Close that one, and then try again here.',
};

function wordsFor(error: unknown): { title: string; message: string } {
  if (error instanceof NewerFormatError) return NEWER;
  return error instanceof StorageError && error.reason === 'otherTab' ? OTHER_TAB : UNAVAILABLE;
}

export function OpenFailure({ error }: { error: unknown }): ReactElement {
  return (
    <Stack grow role="main">
      <Screen title="Hybrid Planner">
        <EmptyState icon={DatabaseIcon} {...wordsFor(error)}>
          <Button large look="primary" label="Try again" onPress={restartApp} />
        </EmptyState>
      </Screen>
    </Stack>
  );
}
