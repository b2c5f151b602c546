// A mock of expo-router for a screen that renders outside a navigator.
export const router = { push: jest.fn(), replace: jest.fn(), setParams: jest.fn() };
export const useRoute = () => ({});
export const useNavigation = () => ({ isFocused: () => true });

/** Renders the header's title and actions in place. */
function Screen({ options }) {
	return (
		<>
			{options.headerTitle()}
			{options.headerRight?.()}
		</>
	);
}

export const Stack = { Screen };
