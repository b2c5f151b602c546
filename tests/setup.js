import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { resetMemory } from '@/tests/resetMemory';

jest.mock('@react-native-async-storage/async-storage', () =>
	jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
	'react-native-safe-area-context',
	() => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// A glyph is text, which Testing Library would count in the accessible name of its control.
jest.mock('@expo/vector-icons/Ionicons', () => ({ __esModule: true, default: 'Ionicons' }));
jest.mock('zustand', () => jest.requireActual('@/tests/zustandMock'));

// Garbage collection timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
	queries: { ...queries, gcTime: Infinity },
	mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
	await cleanupAsync();
	resetMemory();
	await AsyncStorage.clear();
	jest.clearAllMocks();
});
