// Runs the server, its fakes and both Metro servers. When one exits, or on Ctrl-C, all stop.
const { networkInterfaces } = require('node:os');

const { concurrently } = require('concurrently');
const qrcode = require('qrcode-terminal');

const ports = require('../ports.json');

function findNetworkAddress() {
	const addresses = Object.values(networkInterfaces()).flat();
	return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const host = process.env.DEV_HOST ?? findNetworkAddress() ?? 'localhost';

const serverCommands = ['api', 'fakes', 'worker'].map((name) => ({
	name,
	command: `poetry -C server run python -m dev.serve ${name}`,
	env: { DEV_HOST: host },
}));
// `--offline` needs neither an Expo account nor Expo's servers.
const metroCommands = [
	{ name: 'phone', command: `expo start dev/phone --offline --go --port ${ports.phone}` },
	{ name: 'preview', command: `expo start dev/browser --offline --port ${ports.preview}` },
];

const phoneUrl = `exp://${host}:${ports.phone}`;
qrcode.generate(phoneUrl, { small: true });
console.log(`Forecost is starting. Ctrl-C stops it.

  Phone       Scan the code to open ${phoneUrl} in Expo Go, on the same network.
              If that is not this computer's address, set DEV_HOST.
  Preview     http://localhost:${ports.preview}
  API         http://localhost:${ports.api}
  Test login  Continue with Google, choose Larkspur Health, username standard, password test.
`);

const { result } = concurrently([...serverCommands, ...metroCommands], {
	killOthersOn: ['failure', 'success'],
	prefixColors: ['auto'],
});
result.catch(() => {
	process.exitCode = 1;
});
