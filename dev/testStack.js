const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');

const SERVER_DIRECTORY = path.join(__dirname, '../server');

/**
 * Starts the API and the fakes on free ports, with a temporary database of the sample data, and
 * puts their addresses in E2E_API_URL and E2E_FAKES_URL. If both are already set, it uses that stack.
 * @returns {Promise<() => Promise<void>>} A function that stops what was started.
 */
async function startTestStack() {
	if (process.env.E2E_API_URL && process.env.E2E_FAKES_URL) {
		return async () => {};
	}
	const server = spawn('poetry', ['run', 'python', '-m', 'dev.serve', 'isolated'], {
		cwd: SERVER_DIRECTORY,
		stdio: ['pipe', 'pipe', 'inherit'],
	});
	const exit = once(server, 'exit');
	const { apiUrl, fakesUrl } = await readAddresses(server.stdout);
	Object.assign(process.env, { E2E_API_URL: apiUrl, E2E_FAKES_URL: fakesUrl });
	server.stdout.resume();

	return async () => {
		server.stdin.end();
		await exit;
	};
}

async function readAddresses(output) {
	for await (const line of readline.createInterface({ input: output })) {
		if (line.startsWith('{')) {
			return JSON.parse(line);
		}
	}
	throw new Error('`python -m dev.serve isolated` exited before it printed its addresses.');
}

module.exports = { startTestStack };
