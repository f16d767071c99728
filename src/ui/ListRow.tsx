import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Card, Divider, Row, Stack } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Heading, Text } from './Text';
import { space, type Colors } from './tokens';

interface ListRowProps extends Partial<Omit<TappableProps, 'children' | 'style'>> {
  title: string;
  subtitle?: string;
  /** Quiet text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** Sits outside the tappable part, so it may be a control of its own. */
  trailing?: ReactNode;
  chevron?: boolean;
  strong?: boolean;
  tone?: keyof Colors;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, leading, trailing, chevron, strong, tone, onPress, ...tappable } = props;
  const content = (
    <>
      {leading}
      <Stack style={styles.titles}>
        <Text variant={strong ? 'strong' : 'body'} tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {chevron && <Icon glyph={ChevronRight} size={18} tone="muted" />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.main} {...tappable}>
          {content}
        </Tappable>
      ) : (
        <Stack style={styles.main}>{content}</Stack>
      )}
      {trailing}
    </Row>
  );
}

/** Rows with a line between each two. */
export function Divided({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Stack>
  );
}

/** A card of rows, under a title if it has one. */
export function ListSection({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      {title ? <Heading style={styles.heading}>{title}</Heading> : null}
      <Card rows>
        <Divided>{children}</Divided>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 52,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  titles: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
  heading: { marginTop: space.sm, marginLeft: space.xxs },
});
