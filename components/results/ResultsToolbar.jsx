import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FiltersSheet } from '@/components/filters/FiltersSheet';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SORT_LABELS } from '@/constants/search';
import { useCanSearch } from '@/hooks/search/useCanSearch';
import { cn } from '@/lib/cn';
import { joinDetails } from '@/lib/format';
import { countActiveFilters, listSortOrders } from '@/lib/search/searches';

// On a narrower screen the four chips fit only with either their icon or their label.
const MIN_FULL_WIDTH = 390;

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
	const isCompact = useWindowDimensions().width < MIN_FULL_WIDTH;
	const canSearch = useCanSearch();
	const filterCount = countActiveFilters(filters);
	const viewLabel = isMapShown ? 'List' : 'Map';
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
					icon={!isCompact && 'swap-vertical'}
					isSelected={isSortOpen}
					disabled={!canSearch}
					onPress={() => setIsSortOpen(!isSortOpen)}
				/>
				<ToolbarChip
					label={joinDetails('Filters', filterCount)}
					icon={!isCompact && filterCount === 0 && 'options-outline'}
					isSelected={filterCount > 0}
					disabled={!canSearch}
					onPress={() => setIsFiltersOpen(true)}
				/>
				<ToolbarChip label="Compare" isSelected={isComparing} onPress={onToggleCompare} />
				<ToolbarChip
					label={!isCompact && viewLabel}
					aria-label={viewLabel}
					icon={isMapShown ? 'list' : 'map-outline'}
					className="ml-auto min-w-11 justify-center"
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

function ToolbarChip({ className, ...props }) {
	return <Chip className={cn('px-2.5', className)} {...props} />;
}
