export function mapRoutePaths(routes: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}
