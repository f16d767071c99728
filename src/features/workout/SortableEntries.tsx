import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { Entry } from '@/domain/model';
import { reorderEntry } from '@/domain/workout/groups';
import { haptics } from '@/platform/haptics';
import { useHasPainted } from '@/ui/belowTheFold';
import { Stack } from '@/ui/layout';
import { space } from '@/ui/tokens';
import { AddExerciseButton, EntryCard, LIFT_AFTER_MS, type EntriesEditor } from '../entries';
import { useStores } from '../useStores';
import { useUndo } from '../useUndo';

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
  const isSortable = useHasPainted();
  const renderItem = useCallback(
    ({ item }: { item: Entry }) => (
      <EntryCard
        key={item.id}
        editor={editor}
        entry={item}
        isOpen={item.id === openId}
        isCompleted={isCompleted}
        onOpen={setPickedId}
        Handle={isSortable ? Sortable.Handle : undefined}
      />
    ),
    [editor, openId, isCompleted, isSortable],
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
      {entries.length > 0 && !isSortable && (
        // The grid is slow to set up, so the first frame shows a still picture of its cards.
        <Stack gap="sm" aria-disabled style={styles.still}>
          {entries.slice(0, SCREENFUL).map((item) => renderItem({ item }))}
        </Stack>
      )}
      {entries.length > 0 && isSortable && (
        <Sortable.Grid
          customHandle
          data={entries}
          renderItem={renderItem}
          rowGap={space.sm}
          scrollableRef={scrollRef}
          dragActivationDelay={LIFT_AFTER_MS}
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
      {(isSortable || entries.length <= SCREENFUL) && (
        <AddExerciseButton editor={editor} onAdded={setPickedId} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });
