import { Linking } from 'react-native';
import { POLICY_URLS } from '@/platform/purchases/listing';
import { openOverlay } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { Text } from '@/ui/Text';
import { POLICIES } from './policyTexts';

export async function showPolicy(name: keyof typeof POLICIES): Promise<void> {
  const url = POLICY_URLS[name];
  if (url) {
    await Linking.openURL(url);
    return;
  }
  const { title, paragraphs } = POLICIES[name];
  await openOverlay(() => (
    <Sheet title={title}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </Sheet>
  ));
}
