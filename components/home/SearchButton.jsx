import { router } from 'expo-router';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SEARCH_KINDS } from '@/constants/search';
import { cn } from '@/lib/cn';
import { getSearchEntryHref } from '@/lib/search/searchRoutes';

/** Looks like the search field, and opens the screen that has it. */
export function SearchButton({ kind, disabled }) {
	return (
		<Card
			aria-label="Search for care"
			className={cn('min-h-12 flex-row items-center gap-2 px-3.5 py-2', disabled && 'opacity-40')}
			disabled={disabled}
			onPress={() => router.push(getSearchEntryHref({ kind }))}
		>
			<Icon name="search" />
			<Text variant="muted" className="shrink text-lg">
				{SEARCH_KINDS[kind].placeholder}
			</Text>
		</Card>
	);
}
