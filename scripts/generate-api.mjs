// Writes server/openapi.yaml from the server's code, and the app's API types from that file.
import { execSync } from 'node:child_process';

const TYPES_PATH = 'core/api/api-schema.ts';

const commands = [
  'poetry -C server run python manage.py spectacular --settings dev.settings --validate --fail-on-warn --file openapi.yaml',
  `npx openapi-typescript server/openapi.yaml --output ${TYPES_PATH}`,
  `npx prettier --write ${TYPES_PATH}`,
];

for (const command of commands) execSync(command, { stdio: 'inherit' });
