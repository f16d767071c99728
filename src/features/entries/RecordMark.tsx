import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function RecordMark({ detail }: { detail?: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon glyph={Trophy} size={13} tone="warning" strokeWidth={2.4} />
      <Text variant="tiny" tone="warning">
        {detail ? `PR · ${detail}` : 'PR'}
      </Text>
    </Row>
  );
}
