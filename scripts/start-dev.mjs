// Starts the Django server and the browser preview. Settings: DATABASE_URL, SERVER_HOST, SERVER_PORT, PREVIEW_PORT.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

const { SERVER_HOST = '127.0.0.1', SERVER_PORT = '8000', PREVIEW_PORT = '8081' } = process.env;
const serverUrl = `http://127.0.0.1:${SERVER_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

process.env.DJANGO_SETTINGS_MODULE = 'dev.settings';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Exits with `errorMessage`, or else with the command's own error output, if `command` fails. */
function runCommand(command, errorMessage) {
  const { status, stderr } = spawnSync(command, { shell: true, encoding: 'utf8' });
  if (status !== 0) exitWithError(errorMessage ?? stderr.trim());
}

async function checkPortIsFree(port, variableName) {
  const server = createServer().listen(Number(port), '127.0.0.1');
  await once(server, 'listening').catch(() =>
    exitWithError(`Port ${port} is in use. Stop its process, or set ${variableName} to another port.`),
  );
  await once(server.close(), 'close');
}

async function waitForUrl(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(500, undefined, { ref: false });
}

function printInstructions() {
  const { empty, demo } = JSON.parse(readFileSync('server/dev/test-logins.json', 'utf8'));
  console.log(`
Raseed is running at ${previewUrl} (server: ${serverUrl})

  New account   ${empty.phone}   code ${empty.code}
  Demo outlet   ${demo.phone}   code ${demo.code}   PIN 1234

A wide window also shows the preview's tools. Ctrl-C stops both processes.
`);
}

runCommand('poetry --version', 'Poetry is missing. Install it: https://python-poetry.org/docs/#installation');
runCommand(
  'poetry -C server run python -c "import corsheaders, django, psycopg"',
  "The server's packages are missing. Run: poetry -C server install",
);
await checkPortIsFree(SERVER_PORT, 'SERVER_PORT');
await checkPortIsFree(PREVIEW_PORT, 'PREVIEW_PORT');
runCommand('poetry -C server run python -m dev.create_database');
runCommand('poetry -C server run python manage.py migrate');

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `poetry -C server run python manage.py runserver ${SERVER_HOST}:${SERVER_PORT}`,
    },
    {
      name: 'preview',
      command: `npx expo start dev --web --port ${PREVIEW_PORT}`,
      env: {
        EXPO_PUBLIC_API_URL: serverUrl,
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

void Promise.all([waitForUrl(`${serverUrl}/health`), waitForUrl(previewUrl)]).then(printInstructions);
await result.catch(() => process.exit(1));
