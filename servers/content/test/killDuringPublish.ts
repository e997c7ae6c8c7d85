import { openDatabase } from '../db/database';
import { createServices } from '../services';

// Publishes a new total to the database at argv[2], and is killed just before or after the commit (argv[3]).
const [databasePath, moment] = process.argv.slice(2);
const database = openDatabase(databasePath);
const { liveChanges } = await createServices(database);
const execute = database.exec.bind(database);

database.exec = sql => {
  if (sql !== 'COMMIT' || moment === 'after') {
    execute(sql);
  }
  if (sql === 'COMMIT') {
    process.kill(process.pid, 'SIGKILL');
  }
};
liveChanges.publishChange(
  { type: 'setTotal', totalCents: 3_000_000, expectedTotalCents: 2_500_000 },
  'pat',
);
