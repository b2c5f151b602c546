import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '@/api/queryClient';
import { resetMemory } from '@/tests/resetMemory';

jest.mock('@react-native-async-storage/async-storage', () =>
	jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('zustand', () => jest.requireActual('@/tests/zustandMock'));

// Garbage collection timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
	queries: { ...queries, gcTime: Infinity },
	mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
	resetMemory();
	await AsyncStorage.clear();
	jest.clearAllMocks();
});
