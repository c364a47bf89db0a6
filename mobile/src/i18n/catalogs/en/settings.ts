export const settings = {
  groups: {
    plan: 'Plan',
    privacy: 'Privacy',
    reminders: 'Reminders',
    logging: 'Logging',
    about: 'About',
  },
  language: {
    title: 'Language',
    hint: 'Follows your phone’s language',
    name: 'English',
  },
  version: 'Cadra %{version}',
  tagline: 'No account. No tracking.',
  disclaimer: {
    title: 'Disclaimer',
    acceptedOn: 'You accepted this on %{date}.',
    featuresHeading: 'Good to know',
    math: {
      title: 'Calculations are for reference',
      body: 'Reconstitution figures come only from the numbers you enter. Check them against your label and prescription.',
    },
    insights: {
      title: 'Insights are observations',
      body: 'They describe patterns in your entries, which may be coincidence. They are not dosing advice.',
    },
    reminders: {
      title: 'Reminders can be late',
      body: 'Your phone may delay or silence them, so don’t rely on them alone.',
    },
  },
  privacy: {
    title: 'Privacy',
    rowTitle: 'How your data is handled',
    headline: 'Your logbook is yours alone',
    summary: 'It stays on this phone unless you choose to send it somewhere.',
    defaultsHeading: 'Always',
    optInHeading: 'Only when you ask',
    storage: {
      title: 'Stored on this phone',
      body: 'Your entries and photos are kept in the app’s private storage. There is no account.',
    },
    cloud: {
      title: 'No cloud copy',
      body: 'They are left out of iCloud and Google backups. To keep them safe or move to a new phone, make a backup in Settings.',
    },
    tracking: {
      title: 'No tracking',
      body: 'There are no ads, analytics or crash reports. Nothing about how you use Cadra is collected.',
    },
    files: {
      title: 'Backups and exports',
      body: 'They go only where you send them. They are not encrypted, so anyone who has the file can read it.',
    },
    insights: {
      title: 'Insights',
      body: 'With your consent, the last 90 days of doses, check-ins, weights and labs go to Cadra’s server, and an AI model provider puts its findings into words. No dates, notes, photos or names you typed are sent. A random code counts your daily limit.',
    },
    health: {
      title: 'Apple Health',
      body: 'With sync on, weights are exchanged with Apple Health on this phone. Nothing else is read or written.',
    },
    purchases: {
      title: 'Purchases',
      body: 'Your app store handles payment. Cadra learns only whether Pro is active, and until when.',
    },
  },
  deleteAll: {
    title: 'Delete all data',
    hint: 'Erase everything from this phone',
    sheetTitle: 'Delete all data?',
    message:
      'This erases every entry, photo, setting and reminder from this phone. It can’t be undone.',
    keptNote:
      'Backups, exports and synced weights outside Cadra stay where they are. A Pro subscription continues.',
    confirmationWord: 'DELETE',
    fieldLabel: 'Type %{word} to confirm',
    confirm: 'Delete everything',
    done: 'All data deleted',
    failed: 'Nothing was deleted. Check that your phone has free storage, then try again.',
    incomplete:
      'Your entries were deleted, but some files or reminders may remain. Uninstalling Cadra removes them.',
  },
} as const;
