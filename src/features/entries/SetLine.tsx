import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Keyboard } from 'react-native';
import { problemWithPace } from '@/domain/pace';
import { describeSet } from '@/domain/workout/describe';
import { describeSetExtras, type SetRow } from '@/domain/workout/setRows';
import { haptics } from '@/platform/haptics';
import { IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { FieldError } from '@/ui/fields/Input';
import { NumberInput, useProblems } from '@/ui/fields/NumberField';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { useReveal } from '@/ui/reveal';
import { Tappable } from '@/ui/Tappable';
import { Text, textStyles } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { columnStyles, type Columns } from './columns';
import type { EntriesEditor } from './editor';
import { RecordMark } from './RecordMark';
import { openSetSheet, useRemoveSet } from './SetSheet';
import { useTyping } from './useTyping';

interface SetLineProps extends SetRow {
  editor: EntriesEditor;
  entryId: string;
  columns: Columns;
  /** The set to do now. */
  isNext: boolean;
  /** The record that it set, in words. */
  record: string | undefined;
}

export const SetLine = memo(function SetLine(props: SetLineProps) {
  const { editor, entryId, columns, set, name, mark, last, isNext, record } = props;
  const { exercise, units, fields, hasLastColumn, isTight } = columns;
  const styles = useStyles();
  const problems = useProblems();
  const line = useReveal(isNext);
  const removeSet = useRemoveSet(editor, entryId);
  const { isTyping, type, endTyping } = useTyping(editor, entryId, set.id);
  // Every time is too fast until its last digit, so this is not shown during typing.
  const paceProblem = problemWithPace(set, exercise.typeId);

  function toggleDone(): void {
    if (set.done) return editor.log?.untick(entryId, set.id);
    // What the field shows is not what is stored, so it must be put right first.
    if (problems.first) return undefined;
    endTyping();
    if (paceProblem) return undefined;
    Keyboard.dismiss();
    haptics.tap();
    return editor.log?.tick(set.id);
  }

  const recordMark = record !== undefined && <RecordMark label={record} />;
  const lastTime = last && describeSet(last, units);
  const lastBelow = !hasLastColumn && lastTime;
  const extras = describeSetExtras(set, exercise, units);
  return (
    <Box ref={line} style={styles.line}>
      <Box style={columnStyles.row}>
        <Tappable
          aria-label={`${name} options`}
          style={[columnStyles.mark, styles.tall]}
          onPress={() => openSetSheet({ editor, entryId, columns, set, name })}
        >
          <Text variant="strong" tone={set.kind ? 'warning' : 'text'}>
            {mark}
          </Text>
        </Tappable>
        {hasLastColumn && (
          <Box style={columnStyles.last}>
            <Text
              variant={exercise.measure === 'strength' ? 'caption' : 'small'}
              tone="muted"
              numberOfLines={2}
            >
              {lastTime?.replace(' · ', '\n') || '–'}
            </Text>
            {recordMark}
          </Box>
        )}
        {fields.map(({ field, name: amountName, schema, format, size }) => (
          <NumberInput
            key={field}
            label={`${name} ${amountName}`}
            placeholder={field === 'durationSec' ? '0:00' : '–'}
            value={set[field]}
            schema={schema}
            format={format}
            style={[
              textStyles.figure,
              styles.field,
              size,
              isTight && styles.tightField,
              set.done && styles.doneField,
              isNext && styles.nextField,
            ]}
            onChange={(value) => type(field, value)}
            onBlur={endTyping}
            onProblem={problems.of(field)}
          />
        ))}
        {editor.log ? (
          <Tappable
            role="checkbox"
            aria-label={`${name} done`}
            aria-checked={set.done}
            style={[
              columnStyles.end,
              styles.tall,
              styles.tick,
              isNext && styles.nextTick,
              set.done && styles.doneTick,
            ]}
            onPress={toggleDone}
          >
            <Icon
              glyph={Check}
              size={22}
              strokeWidth={2.8}
              tone={set.done ? 'success' : isNext ? 'inverse' : 'outline'}
            />
          </Tappable>
        ) : (
          <IconButton
            label={`Remove ${name.toLowerCase()}`}
            icon={X}
            tone="muted"
            style={columnStyles.end}
            onPress={() => removeSet(set.id)}
          />
        )}
      </Box>
      {(extras !== '' || lastBelow || (recordMark && !hasLastColumn)) && (
        <Row wrap style={styles.below}>
          {!hasLastColumn && recordMark}
          {lastBelow ? (
            <Text variant="small" tone="muted">
              Last {lastBelow}
            </Text>
          ) : null}
          {extras !== '' && (
            <Text variant="small" tone="muted" style={styles.extras}>
              {extras}
            </Text>
          )}
        </Row>
      )}
      <FieldError message={problems.first ?? (isTyping ? null : paceProblem)} />
    </Box>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  line: { paddingVertical: space.xs, gap: space.xxs },
  tall: { minHeight: 48 },
  field: { paddingHorizontal: 0, textAlign: 'center' },
  tightField: { fontSize: 14 },
  doneField: { backgroundColor: 'transparent' },
  nextField: { borderColor: colors.outline },
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  nextTick: { backgroundColor: colors.text },
  doneTick: { backgroundColor: colors.successSoft },
  below: { paddingLeft: 32, paddingRight: 58, rowGap: 0 },
  // Under the fields, so that this set's pace is not read as last time's.
  extras: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
