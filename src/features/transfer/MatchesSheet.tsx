import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import type { Match } from '@/domain/transfer/matches';
import type { ImportDraft } from '@/state/transfer/ImportDraft';
import { ListRow } from '@/ui/ListRow';
import { showMenu } from '@/ui/overlay/dialogs';
import { SportBadge } from '@/ui/sport';
import { pickExercises } from '../exercises';
import { useStores } from '../useStores';
import { ListSheet } from './ListSheet';

export async function correctMatch(
  draft: ImportDraft,
  { key, name, isNew, isUnknownSport }: Match,
): Promise<void> {
  async function pick(): Promise<void> {
    const [id] = await pickExercises({ title: name ? `Match “${name}”` : 'Choose the sport', single: true });
    if (id) await draft.correct(key, id);
  }
  if (isNew || isUnknownSport) return pick();
  await showMenu(name, [
    { label: 'Match another exercise', icon: Search, onPress: pick },
    { label: 'Keep as a new exercise', icon: Plus, onPress: () => draft.correct(key, null) },
  ]);
}

export const MatchesSheet = observer(function MatchesSheet({ draft }: { draft: ImportDraft }) {
  const { catalog } = useStores();
  return (
    <ListSheet
      title="Exercises"
      subtitle="The most logged first. Tap one to correct it."
      items={draft.preview.matches}
      renderItem={(match) => (
        <ListRow
          title={match.name || 'No sport given'}
          subtitle={match.isNew ? 'New exercise' : `Becomes ${match.exercise.name}`}
          leading={<SportBadge type={catalog.type(match.exercise.typeId)} size={32} solid={!match.isNew} />}
          chevron
          onPress={() => correctMatch(draft, match)}
        />
      )}
    />
  );
});
