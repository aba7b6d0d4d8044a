export function buzz(): void {
  navigator.vibrate?.(20);
}
