import palette from '@/constants/palette.json';

const secureStorage = {
	getItem: async (key) => localStorage.getItem(`secure/${key}`),
	setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
	removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
};

function subscribeToNetwork(listener) {
	const controller = new AbortController();
	const notifyListener = () => listener(navigator.onLine);

	window.addEventListener('online', notifyListener, { signal: controller.signal });
	window.addEventListener('offline', notifyListener, { signal: controller.signal });
	notifyListener();

	return () => controller.abort();
}

/** A page cannot change `prefers-color-scheme`, so this overrides the palette's CSS variables. */
function setColorScheme(scheme) {
	for (const name of Object.keys(palette.light)) {
		document.documentElement.style.setProperty(`--${name}`, palette[scheme]?.[name] ?? '');
	}
}

/** The browser's nearest equivalents of the phone's services. */
export const browserAdapters = {
	openSettings: async () => window.alert('A phone opens its Settings app here.'),
	openUrl: async (url) => window.open(url, '_blank', 'noopener'),
	secureStorage,
	setColorScheme,
	shareImage: async () => window.alert('A phone opens its share sheet with the image here.'),
	shareText: async (text) => window.alert(text),
	subscribeToNetwork,
};
