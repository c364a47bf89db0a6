export const health = {
  title: 'Apple Health',
  switch: 'Sync weight',
  syncNow: 'Sync now',
  status: {
    off: 'Off',
    denied: 'Off: no permission',
    waiting: 'On',
    syncing: 'Syncing…',
    failed: 'The last sync didn’t finish',
    synced: 'Last sync: %{dateTime}',
  },
  deniedTitle: 'Cadra isn’t allowed to use Health',
  denied:
    'Sync is off. In the Health app, tap your picture, then Apps, then Cadra, and allow Weight. Then switch sync on again.',
  deniedToast: 'Health sync is off because its permission was removed.',
  failed: 'Health didn’t respond. Nothing was lost, and Cadra will try again.',
  readHint:
    'Missing weights? In the Health app, check that Cadra may read Weight, then tap Sync now.',
  howItWorks: 'How it works',
  rules: {
    import: {
      title: 'From Health to Cadra',
      text: 'Weights from your scale and other apps are added, earlier ones too.',
    },
    export: {
      title: 'From Cadra to Health',
      text: 'Weights you log are sent a few seconds after saving. Doses, labs and notes never are.',
    },
    duplicates: {
      title: 'No duplicates',
      text: 'A weight that both apps already have is skipped.',
    },
    edits: {
      title: 'Edits and deletions don’t carry over',
      text: 'To change or remove a synced weight, do it in both apps.',
    },
  },
} as const;
