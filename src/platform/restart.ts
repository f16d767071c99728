import { reloadAppAsync } from 'expo';

export function restartApp(): void {
  void reloadAppAsync('The user asked for a restart');
}
