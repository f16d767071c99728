import { lazyComponent } from '@/ui/lazyComponent';

export { RestOverToast } from './RestAlerts';
export { ResumeBar } from './ResumeBar';

export const SessionScreen = lazyComponent(async () => (await import('./SessionScreen')).SessionScreen);
