// Records every store, so that a test can start without the state of the previous one.
const zustand = jest.requireActual('zustand');

const stores = [];

function recordStore(store) {
	stores.push(store);
	return store;
}

export const create = (createState) => recordStore(zustand.create(createState));
export const createStore = (createState) => recordStore(zustand.createStore(createState));

export function resetStores() {
	stores.forEach((store) => store.setState(store.getInitialState(), true));
}
