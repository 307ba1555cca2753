/** Evaluated before the polyfill replaces `Intl.DateTimeFormat`, which cannot read this setting. */
export const systemTimezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
