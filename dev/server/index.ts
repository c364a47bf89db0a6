import { runServer } from '../../server/src/runServer';
import { DATABASE_URL } from './databaseUrl';
import { startStandInModel } from './startStandInModel';

void startStandInModel().then((model) =>
  runServer({ ...process.env, ...model.settings, DATABASE_URL }),
);
