export const lock = {
  locked: {
    title: 'Cadra is locked',
    hint: 'Unlock with your face, fingerprint or phone passcode.',
    action: 'Unlock',
    failed: 'That didn’t work. Try again, or use your passcode.',
  },
  noPasscode: {
    title: 'This phone has no passcode',
    hint: 'App lock needs one, so it will be turned off. Set a passcode on your phone, then turn app lock back on in Settings.',
    action: 'Open my logbook',
  },
  prompts: {
    unlock: 'Unlock Cadra',
    turnOn: 'Turn on app lock',
    turnOff: 'Turn off app lock',
  },
  setting: {
    title: 'App lock',
    subtitle: 'Locks after a minute away',
    unavailable: 'Set a passcode on your phone first. App lock needs one.',
    failed: 'Your phone couldn’t confirm it’s you. App lock is unchanged.',
  },
} as const;
