import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Shapes from 'lucide-react-native/icons/shapes';
import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import { observer } from 'mobx-react-lite';
import { FREE_LIMIT, LIMIT_NAMES, LIMITED_KINDS, type LimitedKind } from '@/domain/pro/limits';
import { Icon, type Glyph } from '@/ui/Icon';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useStores } from '../useStores';

const GLYPHS: Record<LimitedKind, Glyph> = {
  templates: ClipboardList,
  types: Shapes,
  categories: Tags,
  goals: Target,
};

/** What PRO unlocks, with how much of each free allowance is used. */
export const Limits = observer(function Limits({ reached }: { reached?: LimitedKind }) {
  const { pro } = useStores();
  const styles = useStyles();
  return (
    <Stack gap="sm" role="list" style={styles.list}>
      {LIMITED_KINDS.map((kind) => (
        <Row key={kind} gap="md" role="listitem">
          <Stack style={[styles.badge, kind === reached && styles.reached]}>
            <Icon glyph={GLYPHS[kind]} tone={kind === reached ? 'inverse' : 'text'} />
          </Stack>
          <Stack grow>
            <Text variant="strong">Unlimited {LIMIT_NAMES[kind]}</Text>
            <Text variant="caption" tone="muted" tabular>
              {usage(pro.countOf(kind))}
            </Text>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
});

function usage(count: number): string {
  return count > FREE_LIMIT
    ? `You have ${count}, and ${FREE_LIMIT} are free`
    : `${count} of ${FREE_LIMIT} free used`;
}

const useStyles = themedStyles(({ colors }) => ({
  list: { paddingVertical: space.xs },
  badge: { padding: space.sm + space.xxs, borderRadius: radius.md, backgroundColor: colors.fill },
  reached: { backgroundColor: colors.text },
}));
