import { selectionAsync } from 'expo-haptics';

export function buzz(): void {
  void selectionAsync();
}
