export const onboarding = {
  appName: 'Cadra',
  tagline: 'Every dose, site and symptom, in one private place.',
  disclaimer: {
    title: 'A logbook, not medical advice',
    recordsTitle: 'It records what you enter',
    recordsText: 'Cadra never diagnoses, prescribes or recommends a dose.',
    adultsTitle: 'For experienced adults',
    adultsText: 'Decide on any treatment with a qualified clinician.',
    privacyTitle: 'It stays on this phone',
    privacyText: 'No account, no tracking. Nothing is shared unless you choose to.',
    accept: 'I understand and accept',
  },
  restore: 'Restore from a backup',
  protocol: {
    title: 'What are you tracking?',
    hint: 'This only chooses the templates you see first. You can add any compound later.',
    names: { glp1: 'GLP-1', trt: 'TRT', hrt: 'HRT', peptide: 'Peptides' },
    descriptions: {
      glp1: 'Weekly shots, titration and weight',
      trt: 'Testosterone, HCG and labs',
      hrt: 'Hormones and symptoms by week',
      peptide: 'Several compounds, one timeline',
    },
    skip: 'Skip',
  },
} as const;
