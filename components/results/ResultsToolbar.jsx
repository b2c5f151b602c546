import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FiltersSheet } from '@/components/filters/FiltersSheet';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SORT_LABELS } from '@/constants/search';
import { useCanSearch } from '@/hooks/useCanSearch';
import { joinDetails } from '@/lib/format';
import { countActiveFilters, listSortOrders } from '@/lib/searches';

// On a narrower screen the four chips fit only without their icons.
const MIN_WIDTH_FOR_ICONS = 375;

export function ResultsToolbar({
	kind,
	sort,
	filters,
	isComparing,
	isMapShown,
	onChangeSort,
	onChangeFilters,
	onToggleCompare,
	onToggleMap,
}) {
	const [isSortOpen, setIsSortOpen] = useState(false);
	const [isFiltersOpen, setIsFiltersOpen] = useState(false);
	const canSearch = useCanSearch();
	const filterCount = countActiveFilters(filters);
	const sortOptions = listSortOrders(kind).map((value) => ({ value, label: SORT_LABELS[value] }));

	function selectSort(nextSort) {
		setIsSortOpen(false);
		onChangeSort(nextSort);
	}

	function submitFilters(nextFilters) {
		setIsFiltersOpen(false);
		onChangeFilters(nextFilters);
	}

	return (
		<View className="pb-1.5">
			<ChipRow>
				<ToolbarChip
					label={SORT_LABELS[sort]}
					aria-label={`Sort: ${SORT_LABELS[sort]}`}
					icon="swap-vertical"
					isSelected={isSortOpen}
					disabled={!canSearch}
					onPress={() => setIsSortOpen(!isSortOpen)}
				/>
				<ToolbarChip
					label={joinDetails('Filters', filterCount)}
					icon="options-outline"
					isSelected={filterCount > 0}
					disabled={!canSearch}
					onPress={() => setIsFiltersOpen(true)}
				/>
				<ToolbarChip label="Compare" isSelected={isComparing} onPress={onToggleCompare} />
				<ToolbarChip
					label={isMapShown ? 'List' : 'Map'}
					icon={isMapShown ? 'list' : 'map-outline'}
					className="ml-auto"
					onPress={onToggleMap}
				/>
			</ChipRow>
			{isSortOpen && canSearch && (
				<View className="px-4 py-1.5">
					<SegmentedControl
						label="Sort by"
						options={sortOptions}
						value={sort}
						onChange={selectSort}
					/>
				</View>
			)}
			<FiltersSheet
				isOpen={isFiltersOpen}
				filters={filters}
				onSubmit={submitFilters}
				onClose={() => setIsFiltersOpen(false)}
			/>
		</View>
	);
}

function ToolbarChip({ icon, ...props }) {
	const { width } = useWindowDimensions();

	return <Chip icon={width >= MIN_WIDTH_FOR_ICONS ? icon : undefined} {...props} />;
}
