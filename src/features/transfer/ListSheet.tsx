import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Divider } from '@/ui/layout';
import { useDismiss } from '@/ui/overlay/overlays';
import { Sheet, SHEET_PADDING } from '@/ui/overlay/Sheet';

interface ListSheetProps<Item> {
  title: string;
  subtitle: string;
  items: readonly Item[];
  header?: ReactElement;
  /** Its rows hold no control, so the keyboard must be able to reach the list itself to scroll it. */
  isReadOnly?: boolean;
  renderItem: (item: Item) => ReactElement;
}

/** One of the preview's lists, which can be as long as the file. */
export function ListSheet<Item>(props: ListSheetProps<Item>): ReactElement {
  const { title, subtitle, items, header, isReadOnly, renderItem } = props;
  return (
    <Sheet
      full
      title={title}
      subtitle={subtitle}
      footer={<Button large label="Done" onPress={useDismiss()} />}
    >
      <FlatList
        initialNumToRender={14}
        keyExtractor={(_, index) => String(index)}
        data={items}
        tabIndex={isReadOnly ? 0 : undefined}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => renderItem(item)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SHEET_PADDING } });
