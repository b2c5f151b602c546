import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AttributeRow } from '@/components/compare/AttributeRow';
import { ComparedProvider } from '@/components/compare/ComparedProvider';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useContactProvider } from '@/hooks/providers/useContactProvider';
import { useOpenProvider } from '@/hooks/providers/useOpenProvider';
import { compareAttributes, markLowestCosts } from '@/lib/search/comparison';

const MIN_COLUMN_WIDTH = 96;
const COMPACT_COLUMN_WIDTH = 118;
const MARGINS_WIDTH = 32;

/** One column for each row. It scrolls horizontally where the columns would be too narrow. */
export function ComparisonTable({ comparison: { search, summary, rows } }) {
	const openProvider = useOpenProvider();
	const { width, fontScale } = useWindowDimensions();
	const tableWidth = Math.max(width - MARGINS_WIDTH, rows.length * MIN_COLUMN_WIDTH * fontScale);
	const lowestCostFlags = markLowestCosts(rows);

	return (
		<ScrollView
			horizontal
			alwaysBounceHorizontal={false}
			className="-mx-4 grow-0"
			contentContainerClassName="px-4"
		>
			<View className="gap-3" style={{ width: tableWidth }}>
				<View className="flex-row gap-2">
					{rows.map((row, index) => (
						<ComparedProvider
							key={row.id}
							row={row}
							hasCost={search.kind === 'service'}
							isCompact={tableWidth / rows.length < COMPACT_COLUMN_WIDTH * fontScale}
							isLowestCost={lowestCostFlags[index]}
							onPress={() => openProvider(row, summary, search)}
						/>
					))}
				</View>
				<View>
					{compareAttributes(rows).map((attribute) => (
						<AttributeRow key={attribute.label} attribute={attribute} rows={rows} />
					))}
				</View>
				<View className="flex-row items-center gap-2">
					{rows.map((row) => (
						<CallCell key={row.id} provider={row} />
					))}
				</View>
			</View>
		</ScrollView>
	);
}

function CallCell({ provider }) {
	const { callProvider } = useContactProvider();

	return (
		<View className="flex-1">
			{provider.phone ? (
				<Button
					label="Call"
					aria-label={`Call ${provider.name}`}
					variant="secondary"
					icon="call"
					className="px-2"
					onPress={() => callProvider(provider)}
				/>
			) : (
				<Text variant="note" className="text-center">
					No phone listed
				</Text>
			)}
		</View>
	);
}
