import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Box } from './elements';
import type { Glyph } from './Icon';
import { Row, Stack } from './layout';
import { ScrollBody } from './ScrollBody';
import type { Action } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { CONTENT_WIDTH, space } from './tokens';

interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** Makes it a pushed screen, with a Back button. Without it, it is a tab's first screen. */
  onBack?: Action;
  backIcon?: Glyph;
  actions?: ReactNode;
  /** Stays at the bottom, below the content and never over it. */
  footer?: ReactNode;
  /** Turn off where the content is a list that scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const {
    title,
    subtitle,
    onBack,
    backIcon = ChevronLeft,
    actions,
    footer,
    scroll = true,
    scrollRef,
    children,
  } = props;
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const homeBar = { paddingBottom: onBack && !footer ? insets.bottom : 0 };
  return (
    <Box style={[useStyles().screen, safeArea, homeBar]}>
      <Row gap="xs" style={[columnStyle, styles.header, onBack && styles.pushedHeader]}>
        {onBack && <IconButton label="Back" icon={backIcon} onPress={onBack} />}
        <Stack grow>
          <Text role="heading" aria-level={1} variant={onBack ? 'heading' : 'title'} numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions}
      </Row>
      {scroll ? (
        <ScrollBody scrollRef={scrollRef} contentStyle={[columnStyle, styles.content]}>
          {children}
        </ScrollBody>
      ) : (
        <Stack grow style={columnStyle}>
          {children}
        </Stack>
      )}
      {footer}
    </Box>
  );
}

/** A bar for a screen's footer. `overTabs` leaves the home bar's room to the tab bar below. */
export function Dock({ children, overTabs }: { children: ReactNode; overTabs?: boolean }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Box style={[useStyles().dock, !overTabs && { paddingBottom: bottom }]}>
      <Stack gap="sm" style={[columnStyle, styles.dockContent]}>
        {children}
      </Stack>
    </Box>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 64, paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.sm },
  pushedHeader: { paddingLeft: space.xs },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xxs,
    paddingBottom: space.xl,
  },
  dockContent: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

/** Centres content, and stops it widening on a tablet. */
export const columnStyle = styles.column;

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  dock: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.line },
}));
