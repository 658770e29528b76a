import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId === 'import/no-restricted-paths' });

const refuses = async (filePath, path) => (await eslint.lintText(`import '${path}';`, { filePath }))[0].errorCount > 0;

test('the lint refuses an import against the direction of the layers', async () => {
  assert.ok(await refuses('mobile/src/screens/trips/New.js', '../explore/PlaceScreen'));
  assert.ok(await refuses('mobile/src/services/new.js', '../screens/alerts/AlertsScreen'));
  assert.ok(await refuses('mobile/src/screens/trips/New.js', '../../api/client'));
  assert.ok(await refuses('backend/src/models/new.js', '../services/search/geocode.js'));
  assert.ok(!(await refuses('mobile/src/screens/trips/New.js', './StopForm')));
});
