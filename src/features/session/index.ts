import { lazyComponent } from '@/ui/lazyComponent';
export const SessionScreen = lazyComponent(async () => (await import('./SessionScreen')).SessionScreen);
export function ResumeBar(): null {
  return null;
}
