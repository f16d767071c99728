import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, IconButton } from './Button';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { paint } from './paint';
import type { Action } from './Tappable';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, TOUCH_SIZE } from './tokens';
import { useAnnounced } from './useAnnounced';

interface EmptyStateProps {
  icon?: Glyph;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.empty}>
      {icon && <Icon glyph={icon} size={32} tone="muted" strokeWidth={1.6} />}
      <Text variant="strong" center>
        {title}
      </Text>
      {message ? (
        <Text variant="caption" tone="muted" center>
          {message}
        </Text>
      ) : null}
      {children && (
        <Stack gap="sm" style={styles.emptyActions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

export function Loading(): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={useTheme().colors.muted} style={styles.loading} />;
}

const BANNER_LOOKS = {
  quiet: { ground: 'fill', ink: 'muted' },
  success: { ground: 'successSoft', ink: 'success' },
  warning: { ground: 'warningSoft', ink: 'warning' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
} as const;

interface BannerProps {
  look?: keyof typeof BANNER_LOOKS;
  icon?: Glyph;
  title: string;
  message?: string;
  action?: { label: string; onPress: Action };
  onDismiss?: Action;
  /** Read out as soon as it appears. */
  alert?: boolean;
}

export function Banner({
  look = 'quiet',
  icon,
  title,
  message,
  action,
  onDismiss,
  alert,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { ground, ink } = BANNER_LOOKS[look];
  useAnnounced(alert ? title : null);
  return (
    <Row role={alert ? 'alert' : undefined} style={[styles.banner, paint('backgroundColor', colors[ground])]}>
      {icon && <Icon glyph={icon} size={18} tone={ink} />}
      <Stack grow style={styles.bannerText}>
        <Text variant="label">{title}</Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </Stack>
      {action && (
        <Button {...action} style={[styles.bannerAction, paint('backgroundColor', colors.surface)]} />
      )}
      {onDismiss && <IconButton label="Dismiss" icon={X} tone="muted" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.lg },
  emptyActions: { marginTop: space.sm },
  loading: { flexGrow: 1, padding: space.xxl },
  banner: { minHeight: TOUCH_SIZE, borderRadius: radius.md, paddingLeft: space.md, paddingRight: space.xs },
  bannerText: { paddingVertical: space.sm, paddingRight: space.xs },
  bannerAction: { marginVertical: space.xs, maxWidth: '40%' },
});
