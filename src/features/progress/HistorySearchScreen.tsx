import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Exercise } from '@/domain/model';
import { distanceOf, excerptOf, WorkoutSearch } from '@/domain/progress/search';
import { countOf } from '@/domain/text';
import { MonthSpan } from '@/state/MonthSpan';
import { SearchField } from '@/ui/fields/TextField';
import { Divider, Stack } from '@/ui/layout';
import { EmptyState, Loading } from '@/ui/notices';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import type { ScreenProps } from '../routes';
import { useMonths } from '../useMonths';
import { useStores } from '../useStores';
import { WorkoutLineRow } from '../WorkoutLineRow';

const namesOf = ({ name, aliases = [] }: Exercise): string => [name, ...aliases].join('\n');

const Results = observer(function Results({ query }: { query: string }) {
  const { db, catalog, clock, settings } = useStores();
  const months = useMonths(useMemo(() => new MonthSpan(db, 'all'), [db]));
  const [search] = useState(
    () =>
      new WorkoutSearch({
        exercise: (id) => namesOf(catalog.exercise(id)),
        type: (id) => catalog.type(id).name,
      }),
  );
  if (query.trim() === '') {
    return (
      <EmptyState
        icon={Search}
        title="Find a past workout"
        message="Search by its name, its sport, an exercise or a word in your notes."
      />
    );
  }
  if (!months) return <Loading />;
  const lines = search.find(months, query, clock.today);
  if (lines.length === 0)
    return <EmptyState title="No workout matches" message="Try fewer or shorter words." />;
  return (
    <FlatList
      data={lines}
      extraData={query}
      keyExtractor={(line) => line.id}
      renderItem={({ item }) => (
        <WorkoutLineRow
          line={item}
          value={distanceOf(item, catalog.exercise, settings.units.system)}
          note={excerptOf(item, query)}
        />
      )}
      ListHeaderComponent={
        <Text role="status" variant="caption" tone="muted">
          {countOf(lines.length, 'workout')}
        </Text>
      }
      ItemSeparatorComponent={Divider}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.inset}
    />
  );
});

export function HistorySearchScreen({ navigation }: ScreenProps<'HistorySearch'>): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Screen title="Search" onBack={navigation.goBack} scroll={false}>
      <Stack style={styles.inset}>
        <SearchField label="Search workouts and notes" autoFocus value={query} onChangeText={setQuery} />
      </Stack>
      <Results query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingBottom: space.md } });
