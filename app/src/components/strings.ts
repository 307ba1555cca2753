export const componentsStrings = {
  copied: 'Copied.',
  loadFailed: 'We couldn’t load this',
  staleData: 'This may be out of date.',
} as const;
