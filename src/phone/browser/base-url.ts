/** The address of a file beside the app's page, under whatever sub-path it was built for. */
export function siteFile(name: string): string {
  return `${process.env.EXPO_BASE_URL ?? ''}/${name}`;
}
