import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { getSearchEntryHref } from '@/lib/search/searchRoutes';

export function FindProviderButton({ size }) {
	const openSearch = () => router.push(getSearchEntryHref());

	return <Button label="Find another provider" size={size} onPress={openSearch} />;
}
