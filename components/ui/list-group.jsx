import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Separator } from '@/components/ui/separator';
import { cn } from '@/lib/cn';

/** A card of rows with a separator between each two. */
export function ListGroup({ children, className, ...props }) {
	return (
		<View className={cn('overflow-hidden rounded-xl bg-card', className)} {...props}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Separator className="ml-4" />}
					{row}
				</Fragment>
			))}
		</View>
	);
}

/** Gives one row of a virtualized list the look of a row in a ListGroup. */
export function ListGroupItem({ isFirst, isLast, children }) {
	return (
		<View
			className={cn('overflow-hidden bg-card', isFirst && 'rounded-t-xl', isLast && 'rounded-b-xl')}
		>
			{!isFirst && <Separator className="ml-4" />}
			{children}
		</View>
	);
}
