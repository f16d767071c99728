import { useCallback, useMemo, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Entry } from '@/domain/model';
import { reorderEntry } from '@/domain/workout/groups';
import { haptics } from '@/platform/haptics';
import { useShownCount } from '@/ui/belowTheFold';
import { space } from '@/ui/tokens';
import { AddExerciseButton, EntryCard, type EntriesEditor } from '../entries';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

const HOLD_MS = 300;
/** The first card is open, so two reach the foot of a phone. */
const SCREENFUL = 2;

interface SortableEntriesProps {
  editor: EntriesEditor;
  entries: Entry[];
  isCompleted?: boolean;
  scrollRef: AnimatedRef<ScrollView>;
}

/** An editor's exercises, one open at a time, which a long press lifts and reorders. */
export function SortableEntries({
  editor,
  entries,
  isCompleted,
  scrollRef,
}: SortableEntriesProps): ReactElement {
  const { newId } = useStores();
  const offerUndo = useUndo();
  const [pickedId, setPickedId] = useState<string>();
  const openId = (entries.find(({ id }) => id === pickedId) ?? entries[0])?.id;
  const shownCount = useShownCount(SCREENFUL);
  const shown = useMemo(() => entries.slice(0, shownCount), [entries, shownCount]);
  const renderItem = useCallback(
    ({ item }: { item: Entry }) => (
      <EntryCard
        editor={editor}
        entry={item}
        isOpen={item.id === openId}
        isCompleted={isCompleted}
        onOpen={setPickedId}
        Handle={Sortable.Handle}
      />
    ),
    [editor, openId, isCompleted],
  );

  function drop({ key, fromIndex, toIndex }: { key: string; fromIndex: number; toIndex: number }): void {
    if (fromIndex === toIndex) return;
    const commit = editor.change((current) => reorderEntry(current, key, toIndex, newId));
    if (commit) offerUndo('Exercise moved', commit);
  }

  function lift(): void {
    // The first card is open by default, and must stay the open one when another takes its place.
    setPickedId(openId);
    haptics.lift();
  }

  return (
    <>
      {entries.length > 0 && (
        <Sortable.Grid
          customHandle
          data={shown}
          renderItem={renderItem}
          rowGap={space.sm}
          scrollableRef={scrollRef}
          dragActivationDelay={HOLD_MS}
          activeItemScale={1.03}
          inactiveItemOpacity={0.8}
          enableActiveItemSnap={false}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          showDropIndicator
          onDragStart={lift}
          onDragEnd={drop}
        />
      )}
      {entries.length <= shownCount && <AddExerciseButton editor={editor} onAdded={setPickedId} />}
    </>
  );
}
