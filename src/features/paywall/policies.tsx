import { Linking } from 'react-native';
import { FREE_LIMIT } from '@/domain/pro/limits';
import { POLICY_URLS } from '@/platform/purchases/listing';
import { openOverlay } from '@/ui/overlay/overlays';
import { Sheet } from '@/ui/overlay/Sheet';
import { Text } from '@/ui/Text';

const POLICIES = {
  privacy: {
    title: 'Privacy policy',
    paragraphs: [
      'Hybrid Planner collects nothing. It has no account, server, analytics or advertising, and your training is stored only on this device.',
      'Your data leaves it only in a backup or export that you save, and in your phone’s own backups if you have turned those on.',
      'Apple or Google handles the payment for PRO, under their own policies. The app keeps only whether you have PRO and when that was last checked.',
      '“Delete all data” in Settings erases everything else.',
    ],
  },
  terms: {
    title: 'Terms of use',
    paragraphs: [
      `Hybrid Planner is free to use. PRO is a subscription that lifts the limit of ${FREE_LIMIT} on your own workout templates, workout types, categories and goals.`,
      'It renews automatically, at the price and period shown when you subscribe, until you cancel it in the store that sold it. That store’s standard terms apply, and it handles refunds.',
      'When PRO ends, all that you made stays and can still be edited. So that PRO works offline, it holds for 7 days after the store last confirmed it.',
      'Plans, hints and estimates are general training aids and not medical advice.',
    ],
  },
};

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
