import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { partition } from 'remeda';
import type { Kind } from '@/domain/library/references';
import type { Category, WorkoutType } from '@/domain/model';
import { IconButton } from '@/ui/Button';
import { Segmented } from '@/ui/fields/Segmented';
import { Icon } from '@/ui/Icon';
import { ListRow, ListSection } from '@/ui/ListRow';
import { choose } from '@/ui/overlay/dialogs';
import { openOverlay } from '@/ui/overlay/overlays';
import { Screen } from '@/ui/Screen';
import { SportBadge } from '@/ui/sport';
import { useRoomFor } from '../paywall';
import type { ScreenProps } from '../routes';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';
import { KIND_NOUNS, KindEditor } from './KindEditor';

type Item = WorkoutType | Category;

const KINDS = [
  { value: 'types', label: 'Types' },
  { value: 'categories', label: 'Categories' },
] as const;

const PURPOSES: Record<Kind, string> = {
  types: 'A sport, with its own icon and colour',
  categories: 'A label to sort and filter by',
};

function badgeOf(item: Item): ReactNode {
  return 'icon' in item && <SportBadge type={item} size={32} />;
}

export const ManageKindsScreen = observer(function ManageKindsScreen({
  navigation,
}: ScreenProps<'ManageKinds'>) {
  const { catalog, library } = useStores();
  const roomFor = useRoomFor();
  const offerUndo = useUndo();
  const [kind, setKind] = useState<Kind>('types');
  const items: readonly Item[] = catalog[kind];
  const [builtIn, own] = partition(items, (item) => item.isBuiltIn);

  async function add(): Promise<void> {
    if (await roomFor(kind)) await openOverlay(() => <KindEditor kind={kind} />);
  }

  function askForReplacement({ id, name }: Item): Promise<string | null | undefined> {
    const others = [...own, ...builtIn]
      .filter((other) => other.id !== id)
      .map((other) => ({ value: other.id, label: other.name, leading: badgeOf(other) }));
    const none = kind === 'categories' ? [{ value: null, label: 'No category' }] : [];
    return choose<string | null>(`${name} is in use. Replace it with:`, [...none, ...others]);
  }

  async function remove(item: Item): Promise<void> {
    const replacementId = (await library.isKindInUse(kind, item.id)) ? await askForReplacement(item) : null;
    if (replacementId === undefined) return;
    offerUndo(`Deleted ${item.name}`, await library.deleteKind(kind, item.id, replacementId));
  }

  return (
    <Screen title="Types & categories" onBack={navigation.goBack}>
      <Segmented tabs label="Types or categories" options={KINDS} value={kind} onChange={setKind} />
      <ListSection title="Your own">
        {own.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            aria-label={`Edit ${item.name}`}
            leading={badgeOf(item)}
            trailing={
              <IconButton
                label={`Delete ${item.name}`}
                icon={Trash}
                tone="muted"
                onPress={() => remove(item)}
              />
            }
            onPress={() => openOverlay(() => <KindEditor kind={kind} item={item} />)}
          />
        ))}
        <ListRow
          strong
          title={`New ${KIND_NOUNS[kind]}`}
          aria-label={`New ${KIND_NOUNS[kind]}`}
          subtitle={own.length === 0 ? PURPOSES[kind] : undefined}
          leading={<Icon glyph={Plus} />}
          onPress={add}
        />
      </ListSection>
      <ListSection title="Built in">
        {builtIn.map((item) => (
          <ListRow key={item.id} title={item.name} leading={badgeOf(item)} />
        ))}
      </ListSection>
    </Screen>
  );
});
