export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** Such as "1 device" or "5,000 devices". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
