export const pro = {
  name: 'Cadra Pro',
  upgrade: 'Upgrade to Pro',
  features: {
    history: {
      title: 'Full history',
      summary: 'Every entry and chart, beyond 30 days',
      headline: 'See your whole protocol',
      description:
        'Scroll back through every dose, check-in, weight and lab. Your older entries are kept and ready.',
    },
    insights: {
      title: 'AI insights',
      summary: 'Patterns across doses, check-ins and labs',
      headline: 'Find the patterns in your logbook',
      description:
        'See how your doses, check-ins, weight and labs moved together over 90 days. Nothing is sent until you agree.',
    },
    labTrends: {
      title: 'Lab trends',
      summary: 'A chart and the change for each marker',
      headline: 'Follow every marker over time',
      description:
        'Get a chart for each marker and the change since your previous result, even when the units differ.',
    },
    photos: {
      title: 'Progress photos',
      summary: 'Private, and pinned to your doses',
      headline: 'See your progress side by side',
      description:
        'Pin photos to your doses and weight, and compare any two. They stay in Cadra, out of your photo library.',
    },
    health: {
      title: 'Apple Health',
      summary: 'Two-way weight sync',
      headline: 'Weigh in once',
      description:
        'Weights from your scale arrive in Cadra, and the ones you log here appear in Apple Health.',
    },
  },
  example: {
    label: 'Example',
    history: 'Two years of weight',
    lastDays: '30 days',
    insightTitle: 'Last 90 days',
    insight: 'Your energy was about one point higher on the two days after a dose.',
    marker: 'Total testosterone',
    week: 'Week %{number}',
  },
  paywall: {
    headline: 'Get more from your logbook',
    plans: 'Plans',
    periods: { year: 'Yearly', month: 'Monthly' },
    perPeriod: { year: 'per year', month: 'per month' },
    subscribe: { year: 'Subscribe for %{price} a year', month: 'Subscribe for %{price} a month' },
    purchasing: 'Waiting for the store…',
    renewal: 'Renews automatically. Cancel any time in your phone’s subscription settings.',
    freeTier: 'Logging, reminders, export and backup are always free.',
    privacy: 'Privacy',
    disclaimer: 'Disclaimer',
    restore: 'Restore',
    loadingPlans: 'Loading plans',
    plansFailedTitle: 'The store couldn’t be reached',
    plansFailed: 'Check your connection to see the plans and prices.',
    noStoreTitle: 'Pro isn’t on sale here',
    noStore: 'This version of Cadra isn’t connected to a store. Everything free keeps working.',
    refused: 'The store declined the purchase. Check your payment method and try again.',
    failed: 'The purchase didn’t finish. Check your connection and try again.',
    unconfirmed: 'The store hasn’t confirmed your purchase yet. Tap Restore in a moment.',
    purchased: 'Welcome to Pro',
    activeHeadline: 'You have Pro',
    manage: 'Change or cancel your plan in your phone’s subscription settings.',
  },
  status: {
    free: 'Free plan',
    active: 'Active',
    activeUntil: 'Active until %{date}',
    expired: 'Ended on %{date}. Your entries are kept.',
    upgrade: 'Upgrade',
  },
  restore: {
    title: 'Restore purchases',
    checking: 'Checking with the store…',
    restored: 'Pro is restored',
    notFound: 'No active subscription was found.',
    failed: 'The store couldn’t be reached. Your plan has not changed.',
  },
} as const;
