/** How each control path looks. `empty` and `connecting` are the harmless reasons for no path. */
export const PATH_APPEARANCE = {
  local: { tone: 'success', icon: 'bluetooth' },
  remote: { tone: 'info', icon: 'cloud' },
  none: { tone: 'neutral', icon: 'cloud-offline' },
  empty: { tone: 'neutral', icon: 'bulb-outline' },
  connecting: { tone: 'warning', icon: 'bluetooth' },
} as const;
