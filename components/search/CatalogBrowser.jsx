import { View } from 'react-native';

import { CatalogList } from '@/components/search/CatalogList';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { SERVICE_CATEGORIES } from '@/constants/search';
import { useCatalogItems } from '@/hooks/search/useCatalog';

const CATEGORY_OPTIONS = Object.entries(SERVICE_CATEGORIES).map(([value, category]) => ({
	value,
	...category,
}));

/** What search entry shows before anything is typed. */
export function CatalogBrowser({ kind, category, onChangeCategory, onSelect }) {
	if (kind === 'doctor') {
		return (
			<View>
				<EmptyState
					isCompact
					icon="person-outline"
					title="Look up a doctor or facility"
					message="Type a name to see if they’re in your network, and what care costs there."
				/>
			</View>
		);
	}
	if (kind === 'specialty') {
		return <SpecialtyList onSelect={onSelect} />;
	}
	if (category) {
		return <CategoryServices category={category} onChange={onChangeCategory} onSelect={onSelect} />;
	}
	return <CategoryList onSelect={onChangeCategory} />;
}

function SpecialtyList({ onSelect }) {
	const query = useCatalogItems({ kind: 'specialty' });

	return (
		<>
			<SectionHeading title="Browse specialties" />
			<CatalogList query={query} subject="specialties" onSelect={onSelect} />
		</>
	);
}

function CategoryServices({ category, onChange, onSelect }) {
	const query = useCatalogItems({ kind: 'service', category });

	return (
		<>
			<View className="-mx-4 -my-1.5">
				<ChoiceChips options={CATEGORY_OPTIONS} value={category} onChange={onChange} />
			</View>
			<CatalogList query={query} subject="services" onSelect={onSelect} />
		</>
	);
}

function CategoryList({ onSelect }) {
	return (
		<>
			<SectionHeading title="Browse services" />
			<ListGroup>
				{CATEGORY_OPTIONS.map(({ value, label, icon }) => (
					<ListRow
						key={value}
						title={label}
						leading={<IconTile icon={icon} />}
						hasChevron
						onPress={() => onSelect(value)}
					/>
				))}
			</ListGroup>
		</>
	);
}
