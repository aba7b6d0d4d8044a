/** A phone's decoder comes with the app. */
export function prepareDecoder(): Promise<void> {
  return Promise.resolve();
}
