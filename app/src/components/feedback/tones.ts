export const TONES = {
  neutral: { fillClass: 'bg-inset', dotClass: 'bg-neutral-solid', color: 'foreground' },
  info: { fillClass: 'bg-link-fill', dotClass: 'bg-accent', color: 'link' },
  success: { fillClass: 'bg-success-fill', dotClass: 'bg-success-solid', color: 'success' },
  warning: { fillClass: 'bg-warning-fill', dotClass: 'bg-warning', color: 'warning' },
  danger: { fillClass: 'bg-danger-fill', dotClass: 'bg-danger-solid', color: 'danger' },
} as const;

export type Tone = keyof typeof TONES;
