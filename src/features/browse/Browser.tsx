import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { once } from 'remeda';
import { applyFilter, isFiltering, NO_FILTER, stillIn } from '@/domain/library/browse';
import type { Browsable, Filter, Section } from '@/domain/library/browse';
import type { Preferred, Search } from '@/domain/library/search';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { ChipRow } from '@/ui/fields/Chip';
import { SearchField } from '@/ui/fields/TextField';
import { KEYBOARD_DISMISS_MODE } from '@/ui/keyboard';
import { Stack } from '@/ui/layout';
import { EmptyState } from '@/ui/notices';
import { SHEET_PADDING } from '@/ui/overlay/Sheet';
import { Heading } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { FilterChips } from './FilterChips';

/** Long enough for the list to be drawn first, and shorter than it takes to reach the keyboard. */
const INDEX_AFTER_MS = 200;

interface BrowserProps<T> {
  /** In the plural, as in "Search exercises". */
  noun: string;
  items: readonly T[];
  /** Must be the same function on every render, as the index is kept for as long as it is. */
  createSearch: (items: readonly T[]) => Search<T>;
  preferred?: Preferred;
  /** Arranges the items while nothing is typed. */
  sectionsOf: (items: readonly T[], isFiltered: boolean) => Section<T>[];
  renderItem: (item: T) => ReactElement;
  /** Follows the results of a search. */
  renderOffer?: (query: string, filter: Filter, hasResults: boolean) => ReactNode;
  /** More chips, after the filters. */
  chips?: ReactNode;
  /** Leads the list while nothing is typed. */
  header?: ReactElement;
  /** Puts the list on a card, for a screen. Without it, it is laid out for a sheet. */
  onCard?: boolean;
}

/** A section's title, or an item. */
type Line<T> = string | T;

function linesOf<T>({ title, items }: Section<T>): Line<T>[] {
  return items.length > 0 ? [title, ...items] : [];
}

/** Rows are keyed by place, so that a keystroke rewrites the ones on screen and mounts none. */
function keyOf(_line: unknown, place: number): string {
  return String(place);
}

/** A long list with search and filters, for exercises and templates alike. */
export function Browser<T extends Browsable>(props: BrowserProps<T>): ReactElement {
  const { noun, items, createSearch, preferred, sectionsOf, renderItem, renderOffer, chips, header, onCard } =
    props;
  const styles = useStyles();
  const list = useRef<FlatList<Line<T>>>(null);
  const [text, setText] = useState('');
  const [chosenFilter, setFilter] = useState(NO_FILTER);
  const filter = useMemo(() => stillIn(items, chosenFilter), [items, chosenFilter]);
  const search = useMemo(() => once(() => createSearch(items)), [createSearch, items]);
  useEffect(() => {
    const timer = setTimeout(search, INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [search]);

  /** Scrolls before the rows change, which spares a browser from laying them out twice. */
  function fromTop<Value>(change: (value: Value) => void): (value: Value) => void {
    return (value) => {
      list.current?.scrollToOffset({ offset: 0, animated: false });
      change(value);
    };
  }

  const query = text.trim();
  const lines: Line<T>[] = query
    ? applyFilter(search()(query, preferred), filter)
    : sectionsOf(applyFilter(items, filter), isFiltering(filter)).flatMap(linesOf);
  const offer = query ? renderOffer?.(query, filter, lines.length > 0) : null;
  const inset = onCard ? space.lg : SHEET_PADDING;

  return (
    <Stack grow gap="xs">
      <Box style={{ paddingHorizontal: inset }}>
        <SearchField label={`Search ${noun}`} value={text} onChangeText={fromTop(setText)} />
      </Box>
      <ChipRow inset={inset}>
        <FilterChips items={items} filter={filter} onChange={fromTop(setFilter)} />
        {chips}
      </ChipRow>
      <Stack grow style={onCard && styles.card}>
        {/* Not FlashList 2.0, which throws in a browser when its data shrinks while a row is being measured. */}
        <FlatList
          ref={list}
          data={lines}
          keyExtractor={keyOf}
          initialNumToRender={11}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={KEYBOARD_DISMISS_MODE}
          contentContainerStyle={onCard ? styles.cardContent : styles.sheetContent}
          renderItem={({ item: line }) =>
            typeof line !== 'string' ? (
              renderItem(line)
            ) : (
              <Heading variant="label" tone="muted" style={styles.title}>
                {line}
              </Heading>
            )
          }
          ListHeaderComponent={query ? null : header}
          ListFooterComponent={
            lines.length > 0 ? (
              <>{offer}</>
            ) : (
              <EmptyState icon={SearchX} title={`No ${noun} found`} message="Try fewer or other words.">
                {offer}
                {isFiltering(filter) && <Button label="Clear filters" onPress={() => setFilter(NO_FILTER)} />}
              </EmptyState>
            )
          }
        />
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    marginHorizontal: space.lg,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  cardContent: { paddingHorizontal: 14, paddingVertical: space.xs },
  sheetContent: { paddingHorizontal: SHEET_PADDING, paddingBottom: space.lg },
  title: { paddingTop: space.md, paddingBottom: space.xs },
}));
