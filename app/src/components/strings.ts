export const componentsStrings = {
  copied: 'Copied.',
  loadFailed: 'We couldn’t load this',
  showAll: 'Show all {{count, number}}',
  staleData: 'This may be out of date.',
} as const;
