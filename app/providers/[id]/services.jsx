import { useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { ServiceList } from '@/components/detail/ServiceList';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { StackHeader } from '@/components/ui/stack-header';
import { StaleBadge } from '@/components/ui/stale-badge';
import { DEBOUNCE_MS, MAX_TERM_LENGTH } from '@/constants/search';
import { useBenefits } from '@/hooks/benefits/useBenefits';
import { useProviderParams } from '@/hooks/providers/useProviderParams';
import { useProviderQuote, useProviderServices } from '@/hooks/providers/useProviderQueries';

export default function ProviderServicesScreen() {
	const { providerId } = useProviderParams();
	const [text, setText] = useState('');
	const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
	const provider = useProviderQuote(providerId).data?.provider;
	const query = useProviderServices(providerId, debouncedText);
	const { isStale } = useBenefits();

	return (
		<Screen isScrollable={false}>
			<StackHeader title="Your estimated cost here" subtitle={provider?.name} />
			<View className="gap-3 px-4 pb-3 pt-1">
				<OfflineBanner />
				<SearchField
					label="Service or billing code"
					value={text}
					onChangeText={setText}
					maxLength={MAX_TERM_LENGTH}
				/>
				{isStale && <StaleBadge />}
			</View>
			<ServiceList query={query} onClearSearch={() => setText('')} />
		</Screen>
	);
}
