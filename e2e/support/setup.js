// It captures process.nextTick on import, which must precede the fake timers of `renderRouter`.
import 'socket.io-client';

import { configure } from '@testing-library/react-native';

// `findBy` queries wait for real requests, on machines that may be busy.
configure({ asyncUtilTimeout: 20_000 });

// Replies and socket events arrive at any time, so React cannot expect each update inside `act`.
beforeEach(() => {
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
