// Names a missing prerequisite in one line, in place of a shell error or a Python traceback.
const { spawnSync } = require('node:child_process');

const { error, status } = spawnSync('poetry', [
	'-C',
	'server',
	'run',
	'python',
	'-c',
	// Any dependency shows that the packages are installed, and this one imports quickly.
	'import anyascii',
]);

if (error) {
	console.error('Poetry is not installed. See https://python-poetry.org/docs/#installation.');
	process.exit(1);
}
if (status !== 0) {
	console.error("The server's packages are not installed. Run `poetry -C server install`.");
	process.exit(1);
}
