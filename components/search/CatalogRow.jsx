import { Fragment } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SERVICE_CATEGORIES } from '@/constants/search';
import { joinDetails } from '@/lib/format';
import { getProviderIcon } from '@/lib/providers/providerText';
import { splitByMatch } from '@/lib/search/highlight';

function getItemIcon({ category, providerType }) {
	if (providerType) {
		return getProviderIcon(providerType);
	}
	return category ? SERVICE_CATEGORIES[category].icon : 'medical-outline';
}

/** A CatalogItem, with the part of its label that matches the optional `term` in bold. */
export function CatalogRow({ item, term, onSelect }) {
	return (
		<ListRow
			aria-label={joinDetails(item.label, item.description)}
			title={term ? <HighlightedLabel label={item.label} term={term} /> : item.label}
			subtitle={item.description}
			leading={<IconTile icon={getItemIcon(item)} />}
			onPress={() => onSelect(item)}
		/>
	);
}

function HighlightedLabel({ label, term }) {
	return splitByMatch(label, term).map(({ match, remainder }, index) => (
		<Fragment key={index}>
			<Text variant="span" className="font-bold">
				{match}
			</Text>
			<Text variant="span" className="font-normal">
				{remainder}
			</Text>
		</Fragment>
	));
}
