export const settingsStrings = {
  title: 'Settings',
  network: {
    title: 'Network',
    name: 'Network name',
    rename: 'Rename network',
    activityHint: 'Who changed what, and when',
  },
  personal: 'For you, in every network',
  ownerOnly: {
    title: 'Only an owner can do this',
    message: 'Your role in this network has changed. Ask an owner if you need something here.',
  },
  webApp: {
    title: 'Open the web app',
    hint: 'This network has over {{count}} devices. Renaming and regrouping many at once is quicker there.',
  },
  appearance: {
    title: 'Appearance',
    theme: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  account: {
    title: 'Account',
    name: 'Your name',
    rename: 'Change your name',
    nameHint: 'People who share your networks see this name.',
    email: 'E-mail',
    delete: 'Delete account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of this phone?',
    signOutMessage:
      'Your lights and schedules keep running. You’ll need the internet to sign in again.',
    signOutAll: 'Sign out of all phones',
    signOutAllTitle: 'Sign out everywhere?',
    signOutAllMessage:
      'Every phone and browser that uses your account, this one included, will need a new code.',
    pendingEdits_one:
      '{{count, number}} change hasn’t uploaded. No one else will see it until you sign in again on this phone.',
    pendingEdits_other:
      '{{count, number}} changes haven’t uploaded. No one else will see them until you sign in again on this phone.',
  },
} as const;
