import { lazyComponent } from '@/ui/lazyComponent';

export { useRoomFor } from './openPaywall';

export const ProSection = lazyComponent(async () => (await import('./ProSection')).ProSection);

export async function showPrivacy(): Promise<void> {
  await (await import('./policies')).showPolicy('privacy');
}
