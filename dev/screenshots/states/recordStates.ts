import type { ScreenState, StepContext } from '../ScreenState';
import { breakTable, EMPTY, FREE, PRO } from './logbooks';

/** Check-ins, weight and labs. */
export const RECORD_STATES: ScreenState[] = [
  { name: 'check-in-new', path: '/check-ins/2027-01-11', ...PRO },
  { name: 'check-in-edit', path: '/check-ins/2027-01-09', scenario: 'hrt' },
  { name: 'check-ins-empty', path: '/check-ins', ...EMPTY },
  { name: 'check-ins-free', path: '/check-ins', ...FREE },
  { name: 'check-ins-pro', path: '/check-ins', ...PRO },

  { name: 'weight-empty', path: '/weight', ...EMPTY },
  {
    name: 'weight-one-entry',
    path: '/weight',
    ...FREE,
    sql: 'DELETE FROM weight_entries WHERE id < (SELECT max(id) FROM weight_entries)',
  },
  { name: 'weight-free', path: '/weight', ...FREE },
  { name: 'weight-pro', path: '/weight', ...PRO },
  { name: 'weight-failed', path: '/weight', ...FREE, ...breakTable('weight_entries') },
  { name: 'weight-new', path: '/weight/new', ...PRO },
  { name: 'weight-edit', path: '/weight/weight-2027-01-09', ...PRO },
  {
    name: 'weight-invalid',
    path: '/weight/new',
    ...EMPTY,
    runSteps: ({ press, t }) => press(t('weight.editor.save')),
  },

  { name: 'labs-empty', path: '/labs', ...EMPTY },
  { name: 'labs-free', path: '/labs', ...FREE },
  { name: 'labs-pro', path: '/labs', ...PRO },
  { name: 'lab-trend-free', path: '/labs/trend?marker=hba1c', ...FREE },
  { name: 'lab-trend-pro', path: '/labs/trend?marker=totalTestosterone', ...PRO },
  { name: 'lab-new', path: '/labs/new', ...PRO },
  { name: 'lab-edit', path: '/labs/lab-totalTestosterone-2027-01-05', ...PRO },
  {
    name: 'lab-marker-list',
    path: '/labs/new',
    ...EMPTY,
    runSteps: ({ press, t }) => press(`${t('labs.editor.marker')},`),
  },
  {
    name: 'lab-invalid',
    path: '/labs/new',
    ...EMPTY,
    runSteps: ({ press, t }) => press(t('labs.editor.save')),
  },
  {
    name: 'lab-saved-toast',
    path: '/labs/new?marker=hba1c',
    ...EMPTY,
    runSteps: async ({ fill, press, t }: StepContext): Promise<void> => {
      await fill(t('labs.editor.value'), '5');
      await press(t('labs.editor.saveAndAdd'));
    },
  },
];
