// Runs the Python of the server's virtual environment in server/, with this script's arguments.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const serverDirectory = path.join(import.meta.dirname, '..', 'server');
const pythonPath = path.join(serverDirectory, '.venv/bin/python');

if (!existsSync(pythonPath)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
  );
  process.exit(1);
}

const result = spawnSync(pythonPath, process.argv.slice(2), {
  cwd: serverDirectory,
  stdio: 'inherit',
});
process.exit(result.status ?? 1);
