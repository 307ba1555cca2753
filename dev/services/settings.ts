// Query parameters of the preview's URL take precedence, so that one bundle serves several
// simulated phones and the isolated servers of the end-to-end tests.
const query = new URLSearchParams(globalThis.location?.search);

export const devSettings = {
  apiUrl: query.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
  consoleUrl: query.get('console') ?? process.env.EXPO_PUBLIC_CONSOLE_URL ?? '',
  simulatorUrl: query.get('simulator') ?? process.env.EXPO_PUBLIC_SIMULATOR_URL ?? '',
  phoneName: query.get('phone') ?? 'Phone',
};
