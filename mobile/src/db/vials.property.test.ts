import { buildCompound, buildDoseLog, buildVial } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import fc from 'fast-check';
import { calculateVialRemainder } from '@/core/vialRemainder';
import { deleteDoseLog, saveDoseLog } from './doseLogs';
import { insertRows } from './rows';
import { compounds } from './schema';
import { deleteVial, listOpenVials, listVialUsages, saveVial } from './vials';

const DILUENT_ML = 2;

const vialId = fc.constantFrom('vialA', 'vialB');
const logId = fc.constantFrom('logA', 'logB', 'logC', 'logD');
const buildCommand = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const saveLogCommand = buildCommand('saveLog', {
  id: logId,
  vialId: fc.option(vialId),
  amount: fc.integer({ min: 1, max: 999 }).map((hundredths) => hundredths / 100),
  unit: fc.constantFrom('mg', 'mcg', 'ml'),
  status: fc.constantFrom('taken', 'taken', 'skipped'),
});

const command = fc.oneof(
  { arbitrary: saveLogCommand, weight: 4 },
  { arbitrary: buildCommand('undo'), weight: 3 },
  {
    arbitrary: buildCommand('saveVial', { id: vialId, contentMg: fc.integer({ min: 1, max: 60 }) }),
    weight: 2,
  },
  buildCommand('deleteLog', { id: logId }),
  buildCommand('deleteVial', { id: vialId }),
);

/** Applies a write to the database and to `model`, an independent copy of the expected rows. */
function applyWrite(database, model, { type, ...fields }) {
  const { id } = fields;
  switch (type) {
    case 'saveVial':
      model.contentMgByVial.set(id, fields.contentMg);
      return saveVial(database, buildVial({ ...fields, diluentMl: DILUENT_ML }));
    case 'deleteVial':
      model.contentMgByVial.delete(id);
      model.logs.forEach((log) => (log.vialId = log.vialId === id ? null : log.vialId));
      return deleteVial(database, id);
    case 'saveLog': {
      const hasVial = model.contentMgByVial.has(fields.vialId);
      const log = buildDoseLog({ ...fields, vialId: hasVial ? fields.vialId : null });
      model.logs.set(id, log);
      return saveDoseLog(database, log);
    }
    case 'deleteLog':
      model.logs.delete(id);
      return deleteDoseLog(database, id);
  }
}

function getExpectedRemainders(model) {
  return Object.fromEntries(
    [...model.contentMgByVial].map(([id, contentMg]) => {
      const milligramsPerUnit = { mg: 1, mcg: 0.001, ml: contentMg / DILUENT_ML };
      const usedMg = [...model.logs.values()]
        .filter((log) => log.vialId === id && log.status === 'taken')
        .reduce((total, log) => total + log.amount * milligramsPerUnit[log.unit], 0);
      return [id, expect.closeTo(contentMg - usedMg, 7)];
    }),
  );
}

function readRemainders(database) {
  return Object.fromEntries(
    listVialUsages(database, listOpenVials(database, 'compound')).map(({ vial, doseTotals }) => [
      vial.id,
      calculateVialRemainder(vial, doseTotals).amount,
    ]),
  );
}

test('a vial’s remainder matches its logs after any sequence of edits and undos', async () => {
  const commandSequence = fc.array(command, { minLength: 10, maxLength: 40 });
  const property = fc.asyncProperty(commandSequence, async (commands) => {
    const database = await createTestDatabase();
    insertRows(database, compounds, [buildCompound()]);
    let model = { contentMgByVial: new Map(), logs: new Map() };
    const undoStack = [];

    for (const nextCommand of commands) {
      if (nextCommand.type !== 'undo') {
        const previousModel = structuredClone(model);
        undoStack.push({ previousModel, undoWrite: applyWrite(database, model, nextCommand) });
      } else if (undoStack.length > 0) {
        const { previousModel, undoWrite } = undoStack.pop();
        undoWrite(database);
        model = previousModel;
      }
      expect(readRemainders(database)).toEqual(getExpectedRemainders(model));
    }
  });
  await fc.assert(property, { seed: 20270111, numRuns: 100 });
});
