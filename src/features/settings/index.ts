import { lazyComponent } from '@/ui/lazyComponent';
export const SettingsScreen = lazyComponent(async () => (await import('./SettingsScreen')).SettingsScreen);
