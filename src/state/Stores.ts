import type { ClipboardStore } from './ClipboardStore';
import type { Core } from './Core';
import type { GoalStore } from './GoalStore';
import type { HintStore } from './HintStore';
import type { LibraryStore } from './LibraryStore';
import type { PlayerStore } from './PlayerStore';
import type { ProStore } from './ProStore';
import type { RecapStore } from './RecapStore';
import type { RestStore } from './RestStore';
import type { SessionStore } from './SessionStore';
import type { WeekStore } from './WeekStore';

/** The stores that live as long as the app. One that only a late-loading screen needs is made there, from these. */
export interface Stores extends Core {
  week: WeekStore;
  clipboard: ClipboardStore;
  hints: HintStore;
  rest: RestStore;
  session: SessionStore;
  player: PlayerStore;
  recap: RecapStore;
  library: LibraryStore;
  goals: GoalStore;
  pro: ProStore;
}
