import { useNavigation } from 'expo-router';

/** Returns a function that makes the named screen the only one in the root stack. */
export function useResetStack() {
	const navigation = useNavigation();
	return (name) => navigation.reset({ index: 0, routes: [{ name }] });
}
