export const reminders = {
  channelName: 'Reminders',
  notification: {
    privateTitle: 'Reminder',
    privateBody: { one: 'You have %{count} entry due.', other: 'You have %{count} entries due.' },
    detailedTitle: { one: '%{count} dose due', other: '%{count} doses due' },
    dose: '%{name} %{amount}',
    openApp: 'Open Cadra to keep your reminders coming.',
  },
  banner: {
    denied: {
      title: 'Reminders can’t reach you',
      message: 'Notifications for Cadra are off in your phone’s settings.',
      action: 'Open settings',
    },
    undetermined: {
      title: 'Reminders need your permission',
      message: 'Allow notifications to be reminded when a dose is due.',
      action: 'Allow notifications',
    },
    failed: {
      title: 'Some reminders couldn’t be updated',
      message: 'One may be missing or out of date. Your logbook is not affected.',
      action: 'Try again',
    },
  },
  settings: {
    detailsTitle: 'Details in reminders',
    detailsHint: 'Shows the compound and amount, also on your lock screen',
    exactAlarmsTitle: 'On-time reminders',
    exactAlarmsHint: 'Allow “Alarms & reminders”, or they can be up to an hour late',
  },
} as const;
