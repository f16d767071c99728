import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { formatDuration } from '@/domain/duration';
import type { Exercise, UnitSystem } from '@/domain/model';
import { countOf, joinDetails } from '@/domain/text';
import type { ImportedSet } from '@/domain/transfer/imported';
import { matchKey } from '@/domain/transfer/matches';
import { samplesOf } from '@/domain/transfer/samples';
import { formatNumber, formatQuantity, fromStored, roundTo, systemUnits, unitsFor } from '@/domain/units';
import type { ImportDraft } from '@/state/transfer/ImportDraft';
import { Row, Stack } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { SportBadge } from '@/ui/sport';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useStores } from '../useStores';
import { describeDates } from './describe';

const SAMPLES = 3;

export const ImportTotals = observer(function ImportTotals({ draft }: { draft: ImportDraft }) {
  const { weight, distance } = systemUnits(useStores().settings.current.unitSystem);
  const { totals, alreadyThere } = draft.preview;
  const figures = [
    { value: totals.workouts, label: totals.workouts === 1 ? 'workout' : 'workouts' },
    { value: totals.sets, label: totals.sets === 1 ? 'set' : 'sets' },
    { value: Math.round(fromStored(totals.volumeKg, weight)), label: `${weight} lifted` },
    { value: roundTo(fromStored(totals.distanceM, distance), 0.1), label: distance },
  ].filter(({ value }) => value > 0);
  return (
    <Stack gap="sm">
      <Row wrap style={styles.figures}>
        {figures.map(({ value, label }) => (
          <Stack key={label} accessible style={styles.figure}>
            <Text variant="heading" tabular>
              {formatNumber(value)}
            </Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
      <Text variant="label">{describeDates(totals.firstDate, totals.lastDate)}</Text>
      {draft.workoutCount === 0 ? (
        <Banner look="success" title="Nothing new" message="All of these workouts are already in your log." />
      ) : (
        alreadyThere > 0 && (
          <Banner
            title={`${countOf(alreadyThere, 'workout is', 'workouts are')} already in your log`}
            message="Nothing is added twice."
          />
        )
      )}
    </Stack>
  );
});

function describeSample(set: ImportedSet, exercise: Exercise, system: UnitSystem): string {
  const units = unitsFor(exercise, system);
  const weight = set.weightKg ? formatQuantity(set.weightKg, units.weight) : null;
  return joinDetails(
    weight && set.reps ? `${weight} × ${set.reps}` : weight,
    !!set.distanceM && formatQuantity(set.distanceM, units.distance),
    !!set.durationSec && formatDuration(set.durationSec),
  );
}

/** The best set of the most logged exercises: a wrong unit shows here at once. */
export const ImportSamples = observer(function ImportSamples({ draft }: { draft: ImportDraft }) {
  const { catalog, settings } = useStores();
  const { readings, matches } = draft.preview;
  const samples = useMemo(() => {
    const [lifts, distances] = [
      samplesOf(readings, 'weightKg', SAMPLES),
      samplesOf(readings, 'distanceM', SAMPLES),
    ];
    return [...lifts.slice(0, distances.length > 0 ? SAMPLES - 1 : SAMPLES), ...distances].slice(0, SAMPLES);
  }, [readings]);
  if (samples.length === 0) return null;
  return (
    <Stack gap="sm">
      <Heading style={styles.heading}>Do these look right?</Heading>
      {samples.map(({ entry, set }, index) => {
        const exercise = matches.find(({ key }) => key === matchKey(entry))?.exercise;
        return (
          exercise && (
            <Row key={index} gap="md" accessible>
              <SportBadge type={catalog.type(exercise.typeId)} size={32} />
              <Stack grow>
                <Text numberOfLines={2}>{exercise.name}</Text>
              </Stack>
              <Text tabular tone="muted" style={styles.amounts}>
                {describeSample(set, exercise, settings.current.unitSystem)}
              </Text>
            </Row>
          )
        );
      })}
    </Stack>
  );
});

const styles = StyleSheet.create({
  figures: { marginTop: space.xs },
  figure: { flexGrow: 1, paddingRight: space.xs },
  heading: { marginTop: space.sm },
  amounts: { maxWidth: '55%', textAlign: 'right' },
});
