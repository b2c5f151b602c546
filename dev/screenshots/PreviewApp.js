const { randomUUID } = require('node:crypto');
const path = require('node:path');

const { createMemberClient, linkMember } = require('../testMembers');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 150;
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

/** Drives the browser preview as a member would. Names and texts are exact strings or patterns. */
class PreviewApp {
	constructor(page) {
		this.page = page;
	}

	/** Opens Welcome for a new user. `options` are the preview's: `subject`, `isLocationDenied`. */
	async launchSignedOut(options) {
		const urls = { apiUrl: process.env.E2E_API_URL, fakesUrl: process.env.E2E_FAKES_URL };
		const previewOptions = { ...urls, subject: randomUUID(), ...options };
		await this.page.addInitScript((value) => (window.previewOptions = value), previewOptions);
		// Without Metro's sockets, saving a file does not refresh a running scenario.
		await this.page.routeWebSocket(/\/(hot|message)\b/, () => {});
		this.devTools = await this.page.context().newCDPSession(this.page);
		await this.#emulatePhone(LARGE_PHONE);
		await this.page.goto('/');
	}

	/** Opens Link Insurance for a new user. */
	async launchUnlinked(options) {
		await this.launchSignedOut(options);
		await this.press('Continue with Google');
	}

	/** Opens Home for a new user who has linked `username`. Returns their API `client` and `grant`. */
	async launchLinked({ username = 'standard', insurerId, ...options } = {}) {
		const subject = randomUUID();
		const client = await createMemberClient(subject);
		const grant = await linkMember(client, username, insurerId);
		await this.launchUnlinked({ subject, ...options });
		await this.waitForText('Find care');
		return { client, grant };
	}

	/** Locates the first element with `role` and `name` on the top sheet, or else on the screen. */
	async findByRole(role, name) {
		const sheets = this.page.getByRole('dialog');
		const scope = (await sheets.count()) > 0 ? sheets.last() : this.page;
		return scope.getByRole(role, { name, exact: true }).first();
	}

	async press(name, role = 'button') {
		await (await this.findByRole(role, name)).click();
	}

	async waitForText(text) {
		await this.page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
	}

	/** Submits `term` from Home. `kind` is the label of a segment. */
	async searchFor(term, kind = 'Service') {
		await this.press(kind, 'radio');
		await this.press('Search for care');
		await this.page.getByRole('searchbox').fill(term);
		await this.page.keyboard.press('Enter');
	}

	/** Changes only what the page is told, so that images that a phone would bundle still load. */
	async setOffline(isOffline) {
		await this.page.evaluate((value) => {
			Object.defineProperty(navigator, 'onLine', { value, configurable: true });
			window.dispatchEvent(new Event(value ? 'online' : 'offline'));
		}, !isOffline);
	}

	/** Leaves API requests whose path matches `pattern` unanswered, until the app times out. */
	async delayRoute(pattern) {
		await this.#interceptRoute(pattern, () => {});
	}

	/** Answers API requests whose path matches `pattern` with an error. */
	async failRoute(pattern, status = 503, code = 'service_unavailable') {
		const json = { code, message: 'Injected by a screenshot scenario.' };
		await this.#interceptRoute(pattern, (route) => route.fulfill({ status, json }));
	}

	async restoreRoutes() {
		await this.page.unrouteAll();
	}

	/** Saves the current state at both sizes, dark and light. `scrollTo` is a text to bring into view. */
	async capture(name, { scrollTo } = {}) {
		await this.#waitForLayout();
		// The order leaves the page large and light, as it started.
		for (const colorScheme of ['dark', 'light']) {
			await this.page.emulateMedia({ colorScheme });
			// Chromium drops the change event if a render reads the scheme before the next frame.
			await this.#waitForLayout();
			for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
				await this.#emulatePhone(phone);
				await this.#waitForLayout();
				await this.#scrollToText(scrollTo);
				const fileName = `${name}.${phone.width}-${colorScheme}.png`;
				await this.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
			}
		}
	}

	async #waitForLayout() {
		await this.page.evaluate(() => new Promise(requestAnimationFrame));
		await this.page.waitForTimeout(LAYOUT_DELAY_MS);
	}

	async #scrollToText(text) {
		if (text) {
			const target = this.page.getByText(text).filter({ visible: true }).first();
			await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
		}
	}

	async #emulatePhone({ width, height, insets }) {
		await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
		await this.page.setViewportSize({ width, height });
	}

	async #interceptRoute(pattern, handleRoute) {
		const isMatch = (url) => url.origin === process.env.E2E_API_URL && pattern.test(url.pathname);
		await this.page.route(isMatch, handleRoute);
	}
}

module.exports = { PreviewApp };
