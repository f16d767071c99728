import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDate } from '@/domain/calendar';
import { countOf, joinDetails } from '@/domain/text';
import type { Remark } from '@/domain/transfer/imported';
import type { Pairing } from '@/domain/transfer/placeWorkouts';
import { formatNumber } from '@/domain/units';
import type { ImportDraft } from '@/state/transfer/ImportDraft';
import { SwitchRow } from '@/ui/fields/SwitchRow';
import { Divided, ListRow } from '@/ui/ListRow';
import { openOverlay } from '@/ui/overlay/overlays';
import { ListSheet } from './ListSheet';
import { MatchesSheet } from './MatchesSheet';

const PAIRINGS = {
  duplicate: {
    title: 'Recorded twice',
    subtitle: 'Each becomes one workout, with the best of both. Switch one off to keep both.',
    all: 'Join them all',
    relation: 'Same as',
    joined: 'joined',
  },
  plan: {
    title: 'Planned workouts',
    subtitle: 'Each completes what you had planned that day. Switch one off to add it beside the plan.',
    all: 'Complete them all',
    relation: 'Completes',
    joined: 'completed',
  },
} as const;

const PairingsSheet = observer(function PairingsSheet({
  draft,
  kind,
}: {
  draft: ImportDraft;
  kind: Pairing['kind'];
}) {
  const { title, subtitle, all, relation } = PAIRINGS[kind];
  const pairings = draft.preview.pairings.filter((pairing) => pairing.kind === kind);
  const ids = pairings.map(({ workout }) => workout.id);
  const areAllJoined = pairings.every(({ isJoined }) => isJoined);
  return (
    <ListSheet
      title={title}
      subtitle={subtitle}
      items={pairings}
      header={
        ids.length > 1 ? (
          <SwitchRow label={all} value={areAllJoined} onChange={(on) => draft.join(ids, on)} />
        ) : undefined
      }
      renderItem={({ workout, source, otherName, isJoined }) => (
        <SwitchRow
          label={workout.name}
          detail={joinDetails(formatDate(workout.date, 'dayAndYear'), source, `${relation} “${otherName}”`)}
          value={isJoined}
          onChange={(on) => draft.join([workout.id], on)}
        />
      )}
    />
  );
});

function showRemarks(
  title: string,
  subtitle: string,
  remarks: readonly Remark[],
  header?: ReactElement,
): Promise<void> {
  return openOverlay(() => (
    <ListSheet
      isReadOnly
      title={title}
      subtitle={subtitle}
      items={remarks}
      header={header}
      renderItem={({ fileName, line, cause }) => (
        <ListRow title={cause} subtitle={joinDetails(line !== undefined && `Line ${line}`, fileName)} />
      )}
    />
  ));
}

const KeepUnlikely = observer(function KeepUnlikely({ draft }: { draft: ImportDraft }) {
  return (
    <SwitchRow
      label="Keep these values"
      detail="Switched off, they are left blank and their sets stay."
      value={draft.choices.keepUnlikely}
      onChange={(keepUnlikely) => draft.choose({ keepUnlikely })}
    />
  );
});

/** A row for each thing that the user may want to look into before saving. */
export const ImportDetails = observer(function ImportDetails({ draft }: { draft: ImportDraft }) {
  const { matches, pairings, readings, refused, adjusted, unlikely } = draft.preview;
  const newCount = matches.filter((match) => match.isNew).length;
  const rows = readings.flatMap((reading) => reading.leftOut);
  return (
    <Divided>
      <ListRow
        title="Exercises"
        subtitle={joinDetails(
          `${formatNumber(matches.length - newCount)} matched`,
          newCount > 0 && `${formatNumber(newCount)} new`,
        )}
        chevron
        onPress={() => openOverlay(() => <MatchesSheet draft={draft} />)}
      />
      {(['duplicate', 'plan'] as const).map((kind) => {
        const ofKind = pairings.filter((pairing) => pairing.kind === kind);
        const joined = ofKind.filter((pairing) => pairing.isJoined).length;
        return (
          ofKind.length > 0 && (
            <ListRow
              key={kind}
              title={PAIRINGS[kind].title}
              value={`${joined}${joined < ofKind.length ? ` of ${ofKind.length}` : ''} ${PAIRINGS[kind].joined}`}
              chevron
              onPress={() => openOverlay(() => <PairingsSheet draft={draft} kind={kind} />)}
            />
          )
        );
      })}
      {unlikely.length > 0 && (
        <ListRow
          title="Unlikely values"
          value={`${unlikely.length} ${draft.choices.keepUnlikely ? 'kept' : 'left blank'}`}
          chevron
          onPress={() =>
            showRemarks(
              'Unlikely values',
              'A slip of the thumb would stand as a record.',
              unlikely,
              <KeepUnlikely draft={draft} />,
            )
          }
        />
      )}
      {adjusted.length > 0 && (
        <ListRow
          title="Adjusted"
          value={countOf(adjusted.length, 'value')}
          chevron
          onPress={() => showRemarks('Adjusted', 'The workouts themselves are kept.', adjusted)}
        />
      )}
      {rows.length + refused.length > 0 && (
        <ListRow
          title="Left out"
          tone="warning"
          value={joinDetails(
            rows.length > 0 && countOf(rows.length, 'row'),
            refused.length > 0 && countOf(refused.length, 'file'),
          )}
          chevron
          onPress={() => showRemarks('Left out', 'These will not be imported.', [...rows, ...refused])}
        />
      )}
    </Divided>
  );
});
