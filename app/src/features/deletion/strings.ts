export const deletionStrings = {
  network: {
    title: 'Delete network',
    warning:
      'Its groups, scenes, effects and schedules will be deleted for everyone, and its gateway and automation links will stop working. This can’t be undone.',
    optionsTitle_one: 'Your {{count, number}} device',
    optionsTitle_other: 'Your {{count, number}} devices',
    reset: 'Reset the lights first',
    resetDetail: 'Recommended. They forget their schedules and are ready to join a new network.',
    keep: 'Leave the lights as they are',
    keepDetail:
      'They keep running their schedules. No one can control them until each is reset by hand.',
    offline: 'Connect to the internet to delete this network.',
    outOfRange: 'Move within range of your lights to reset them.',
    resetAndDelete: 'Reset lights and delete',
    confirmTitle: 'Delete {{name}}?',
    confirmMessage: 'Everyone loses this network. This can’t be undone.',
    resetting: 'Resetting your lights',
    progress: '{{resetCount, number}} of {{totalCount, number}}',
    resettingDetail: 'Keep this screen open. The network is deleted when the last light is reset.',
    unreachable_one:
      '{{count, number}} device couldn’t be reached. Check its power and move closer, or reset it by hand later.',
    unreachable_other:
      '{{count, number}} devices couldn’t be reached. Check their power and move closer, or reset them by hand later.',
    statuses: { waiting: 'Waiting to reset', unreachable: 'Couldn’t be reached' },
    force: 'Delete anyway',
    forceMessage_one:
      '{{count, number}} device hasn’t been reset. No one can control it until it’s reset by hand.',
    forceMessage_other:
      '{{count, number}} devices haven’t been reset. No one can control them until each is reset by hand.',
    deleted: '{{name}} was deleted.',
  },
  account: {
    title: 'Delete account',
    warning:
      'The account {{email}} will be deleted and signed out everywhere. This can’t be undone.',
    owned: 'Networks you own',
    ownedDetail:
      'A network that only you use is deleted without resetting its lights, so delete it yourself first to reuse them. A shared network needs another owner first.',
    joined: 'Networks you’ll leave',
    search: 'Search networks',
    lastOwner:
      'You’re the only owner of a shared network. Make someone else an owner, or delete that network, then try again.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'You lose all of your networks, and any changes that haven’t uploaded.',
    deleted: 'Your account was deleted.',
  },
} as const;
