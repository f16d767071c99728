import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { restartApp } from '@/platform/restart';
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
    'Nothing has been changed. Check that this device has free space and, in a browser, that this site may store data.',
};

export function OpenFailure({ error }: { error: unknown }): ReactElement {
  return (
    <Stack grow role="main">
      <Screen title="Hybrid Planner">
        <EmptyState icon={DatabaseIcon} {...(error instanceof NewerFormatError ? NEWER : UNAVAILABLE)}>
          <Button large look="primary" label="Try again" onPress={restartApp} />
        </EmptyState>
      </Screen>
    </Stack>
  );
}
