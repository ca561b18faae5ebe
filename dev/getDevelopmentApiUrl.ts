/** The development server runs on the machine that serves the bundle, `bundlerHost`. */
export function getDevelopmentApiUrl(bundlerHost: string): string {
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
