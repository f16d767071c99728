import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { joinDetails } from '@/domain/text';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

export function RecordMark({ label }: { label?: string }): ReactElement {
  return (
    <Row accessible role="img" aria-label={joinDetails('Personal record', label)} gap="xs">
      <Icon glyph={Trophy} size={13} tone="warning" strokeWidth={2.4} />
      <Text variant="tiny" tone="warning">
        PR
      </Text>
    </Row>
  );
}
