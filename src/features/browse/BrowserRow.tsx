import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import type { Browsable } from '@/domain/library/browse';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { SportBadge } from '@/ui/sport';
import { Tappable, type Action } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useStores } from '../useStores';

interface BrowserRowProps {
  item: Browsable;
  details: string;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: Action;
}

export const BrowserRow = observer(function BrowserRow({
  item,
  details,
  isChecked,
  onPress,
}: BrowserRowProps) {
  const { catalog } = useStores();
  const isCheckbox = isChecked !== undefined;
  return (
    <Tappable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={item.name}
      accessibilityHint={details}
      style={styles.row}
      onPress={onPress}
    >
      <SportBadge type={catalog.type(item.typeId)} solid={isChecked} />
      <Stack grow>
        <Text>{item.name}</Text>
        <Text variant="caption" tone="muted">
          {details}
        </Text>
      </Stack>
      {isCheckbox && (
        <Icon glyph={isChecked ? CircleCheck : Circle} size={24} tone={isChecked ? 'text' : 'outline'} />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});
