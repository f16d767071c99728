import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { saveBackup } from '@/features/transfer';
import { useStores } from '@/features/useStores';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/notices';
import { OverlayHost } from '@/ui/overlay/OverlayHost';
import { dismissAllOverlays } from '@/ui/overlay/overlays';
import { Screen } from '@/ui/Screen';

interface CrashBoundaryProps {
  /** Leaves a pushed screen. Without it, the way back is to today's week. */
  onLeave?: () => void;
  /** The navigation's own host for sheets is inside it, so saving a backup needs another. */
  isOutermost?: boolean;
  children: ReactNode;
}

function CrashScreen({
  error,
  onLeave,
  onRetry,
}: {
  error: Error;
  onLeave?: () => void;
  onRetry: () => void;
}): ReactElement {
  const stores = useStores();
  function startOver(): void {
    stores.week.select(stores.clock.today);
    onRetry();
  }
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon={TriangleAlert}
        title="This screen could not be shown. Your training is still here."
        message={error.message}
      >
        <Button
          large
          look="primary"
          label={onLeave ? 'Go back' : 'Try again'}
          onPress={onLeave ?? startOver}
        />
        <Button large label="Save a backup" onPress={() => saveBackup(stores)} />
      </EmptyState>
    </Screen>
  );
}

interface CrashState {
  error: Error | null;
  hostsSheets: boolean;
}

const RUNNING: CrashState = { error: null, hostsSheets: false };

/** Keeps a screen that throws from taking the app with it. No route is stored, so a launch never returns to it. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashState> {
  override state = RUNNING;

  static getDerivedStateFromError(error: unknown): { error: Error } {
    return { error: error instanceof Error ? error : new Error(String(error)) };
  }

  override componentDidCatch(): void {
    if (!this.props.isOutermost) return;
    // It may be a sheet that threw, so they go before any is drawn again.
    dismissAllOverlays();
    this.setState({ hostsSheets: true });
  }

  override render(): ReactNode {
    const { error, hostsSheets } = this.state;
    if (!error) return this.props.children;
    const screen = (
      <CrashScreen error={error} onLeave={this.props.onLeave} onRetry={() => this.setState(RUNNING)} />
    );
    return hostsSheets ? <OverlayHost>{screen}</OverlayHost> : screen;
  }
}
