const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

function findPythonExecutable() {
  const {stdout} = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const executable = stdout?.trim();
  if (!executable || !fs.existsSync(executable)) {
    throw new Error(
      "The server's packages are missing: install Poetry 2 and run `poetry -C server install`.",
    );
  }
  return executable;
}

/** Returns spawn options under which Python can import both `app` and `dev`. */
function getPythonOptions(extraEnvironment = {}) {
  return {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      PYTHONPATH: [SERVER_DIRECTORY, ROOT_DIRECTORY].join(path.delimiter),
      PYTHONUNBUFFERED: '1',
      ...extraEnvironment,
    },
  };
}

module.exports = {findPythonExecutable, getPythonOptions};
