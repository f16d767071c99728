import { FREE_LIMIT } from '@/domain/pro/limits';

/** Word for word what docs/privacy.md and docs/terms.md open with, which are the pages to host. */
export const POLICIES = {
  privacy: {
    title: 'Privacy policy',
    paragraphs: [
      'Hybrid Planner collects nothing. It has no account, server, analytics, advertising or crash reporting.',
      'Your training is stored on this device, with no encryption beyond the device’s own. A phone’s backups (iCloud or Google) can include it, if you have them on. In a browser, clearing the site’s data erases it, and the site’s host sees only the requests for the app’s files.',
      'Otherwise it leaves the device only in a backup or export that you save, which is not encrypted. Files that you import are read on the device, and their GPS tracks are not kept.',
      'On a phone, the app asks Apple’s or Google’s store whether you have PRO each time you open it. That store handles the payment, under its own policy. The app keeps only the answer and its date.',
      'Notifications are optional, and are all scheduled on the device.',
      '“Delete all data” in Settings erases everything but your PRO status. It does not touch the files that you saved, or your phone’s own backups.',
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
