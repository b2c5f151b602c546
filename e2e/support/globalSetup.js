const { startTestStack } = require('../../dev/testStack');

module.exports = async () => {
	globalThis.stopTestStack = await startTestStack();
};
