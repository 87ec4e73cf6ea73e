// Runs the Python of the server's Poetry environment with the given arguments.
const {spawn} = require('node:child_process');
const {findPythonExecutable, getPythonOptions} = require('./python');

try {
  const child = spawn(findPythonExecutable(), process.argv.slice(2), {
    ...getPythonOptions(),
    stdio: 'inherit',
  });
  child.on('exit', exitCode => process.exit(exitCode ?? 1));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => child.kill('SIGTERM'));
  }
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
