import { lazyComponent } from '@/ui/lazyComponent';

export { RestOverToast } from './RestAlerts';
export { RestBar } from './RestBar';
export { ResumeBar } from './ResumeBar';

export const SessionScreen = lazyComponent(async () => (await import('./SessionScreen')).SessionScreen);
