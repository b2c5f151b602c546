import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { ToastHost } from '@/components/ui/toast';
import { AdaptersContext } from '@/context/AdaptersContext';
import { createFakeAdapters } from '@/tests/createFakeAdapters';

/** Returns a `wrapper` for `render` and `renderHook` that supplies what the root layout does. */
export function createWrapper(adapters = createFakeAdapters()) {
	return function Wrapper({ children }) {
		return (
			<AdaptersContext value={adapters}>
				<QueryClientProvider client={queryClient}>
					{children}
					<ToastHost />
				</QueryClientProvider>
			</AdaptersContext>
		);
	};
}

/** Renders a component outside the router, and returns the `adapters` that it uses. */
export function renderWithProviders(element, adapters = createFakeAdapters()) {
	render(element, { wrapper: createWrapper(adapters) });
	return { adapters };
}
