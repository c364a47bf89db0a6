import type { ScreenState, StepContext } from '../ScreenState';
import { breakTable, EMPTY, FREE, PRO } from './logbooks';

const LONG_NAME = 'Testosterone cypionate with enanthate, compounded blend';

/** Compounds, schedules, vials and doses. */
export const DOSE_STATES: ScreenState[] = [
  { name: 'compounds-empty', path: '/compounds', ...EMPTY },
  { name: 'compounds', path: '/compounds', ...PRO },
  {
    name: 'compounds-archived',
    path: '/compounds',
    scenario: 'peptides',
    sql: "UPDATE compounds SET archived = 1 WHERE id = 'tb500'",
  },
  { name: 'compounds-failed', path: '/compounds', ...FREE, ...breakTable('compounds') },
  { name: 'compound', path: '/compounds/testosteroneCypionate', ...PRO },
  {
    name: 'compound-empty',
    path: '/compounds/new-compound',
    ...EMPTY,
    sql: `INSERT INTO compounds (id, name, category, unit, notes, rotation_zones, archived, created_at) VALUES ('new-compound', '${LONG_NAME}', 'trt', 'mg', '', '[]', 0, '2027-01-11T09:00:00-06:00')`,
  },
  {
    name: 'compound-archive-sheet',
    path: '/compounds/tirzepatide',
    ...FREE,
    runSteps: ({ press, t }) => press(t('compounds.detail.delete')),
  },
  { name: 'compound-new', path: '/compounds/new', ...PRO },
  {
    name: 'compound-new-invalid',
    path: '/compounds/new',
    ...EMPTY,
    runSteps: ({ press, t }) => press(t('compounds.editor.saveAndSchedule')),
  },
  { name: 'compound-edit', path: '/compounds/hcg/edit', ...PRO },
  {
    name: 'compound-category-list',
    path: '/compounds/tirzepatide/edit',
    ...FREE,
    runSteps: ({ press, t }) => press(t('compounds.editor.category')),
  },

  { name: 'schedule-new', path: '/schedules/new?compoundId=hcg', ...PRO },
  { name: 'schedule-edit', path: '/schedules/testosteroneCypionate-1', ...PRO },
  { name: 'schedule-titration', path: '/schedules/tirzepatide-1', ...FREE },
  {
    name: 'schedule-steps',
    path: '/schedules/tirzepatide-1',
    ...FREE,
    runSteps: ({ press, t }) => press(t('schedules.titration.edit')),
  },
  {
    name: 'schedule-invalid',
    path: '/schedules/new?compoundId=tirzepatide',
    ...FREE,
    runSteps: async ({ press, t }: StepContext): Promise<void> => {
      await press(t('schedules.types.everyN'), 'radio');
      await press(t('schedules.save'));
    },
  },
  {
    name: 'schedule-time-sheet',
    path: '/schedules/tirzepatide-1',
    ...FREE,
    runSteps: ({ press, t }) => press(`${t('schedules.fields.time')},`),
  },

  { name: 'vial-new', path: '/vials/new?compoundId=hcg', ...PRO },
  { name: 'vial-premixed', path: '/vials/testosteroneCypionate-vial-1', ...PRO },
  {
    name: 'vial-powder',
    path: '/vials/tirzepatide-vial-2',
    ...FREE,
    runSteps: ({ fill, t }) => fill(t('vials.panel.dose'), '5'),
  },
  {
    name: 'vial-invalid',
    path: '/vials/new?compoundId=tirzepatide',
    ...FREE,
    runSteps: async ({ fill, press, t }: StepContext): Promise<void> => {
      await fill(t('vials.fields.content'), '0');
      await press(t('vials.save'));
    },
  },

  { name: 'dose-no-compound', path: '/doses/new', ...EMPTY },
  { name: 'dose-new', path: '/doses/new?compoundId=testosteroneCypionate', ...PRO },
  {
    name: 'dose-rotation-warning',
    path: '/doses/new?compoundId=bpc157&siteZone=leftAbdomen',
    scenario: 'peptides',
  },
  { name: 'dose-oral', path: '/doses/new?compoundId=progesterone', scenario: 'hrt' },
  {
    name: 'dose-invalid',
    path: '/doses/new',
    ...FREE,
    runSteps: async ({ fill, press, t }: StepContext): Promise<void> => {
      await fill(t('doses.amount'), '0');
      await press(t('doses.save'));
    },
  },
  {
    name: 'dose-unit-list',
    path: '/doses/new',
    ...FREE,
    runSteps: ({ press, t }) => press(`${t('doses.unit')},`),
  },
  {
    name: 'dose-counts-as-sheet',
    path: '/doses/new',
    ...FREE,
    runSteps: ({ press, t }) => press(t('doses.countsAs.title')),
  },
  {
    name: 'dose-discard-sheet',
    path: '/doses/new',
    ...FREE,
    runSteps: async ({ fill, press, t }: StepContext): Promise<void> => {
      await fill(t('doses.amount'), '75');
      await press(t('common.back'));
    },
  },
  {
    name: 'dose-save-failed',
    path: '/doses/new?compoundId=bpc157&siteZone=leftAbdomen',
    scenario: 'peptides',
    sql: "CREATE TRIGGER refuse_dose BEFORE INSERT ON dose_logs BEGIN SELECT RAISE(ABORT, 'Injected failure'); END",
    isFailure: true,
    runSteps: ({ press, t }) => press(t('doses.save')),
  },
  { name: 'dose-edit', path: '/doses/testosteroneCypionate-1-2027-01-07', ...PRO },
  { name: 'doses-overdue', path: '/doses/overdue', scenario: 'peptides' },
  { name: 'doses-overdue-empty', path: '/doses/overdue', ...EMPTY },
];
