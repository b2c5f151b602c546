const GRANTED = { status: 'granted', canAskAgain: true };
const DOWNTOWN_AUSTIN = { lat: 30.2672, lng: -97.7431 };

/** Reports a position where the sample data has providers. */
export const fakeLocation = {
	getPermission: async () => GRANTED,
	requestPermission: async () => GRANTED,
	getPosition: async () => DOWNTOWN_AUSTIN,
};
