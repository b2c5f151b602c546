import { formatShortDate, formatShortMoney, joinDetails } from '@/lib/format';

const SOURCE_LABELS = {
	plan: 'From your plan’s public filing',
	claims: 'From your claims',
	member: 'You entered this',
};

/** Returns the labels of an accumulator's meter. An unknown figure is never shown as zero. */
export function describeProgress({ total, met, remaining, metSource, metEnteredOn }) {
	if (total === null) {
		return { valueLabel: 'Not known', caption: 'Your plan doesn’t list this amount' };
	}
	if (Number(total) === 0) {
		return { valueLabel: '$0', caption: 'Nothing to meet on your plan' };
	}
	if (remaining === null) {
		const caption = `${formatShortMoney(total)} in all · Amount met not known`;
		return { valueLabel: 'Not known', caption };
	}
	return {
		valueLabel: Number(remaining) === 0 ? 'Met' : `${formatShortMoney(remaining)} left`,
		caption: joinDetails(
			`${formatShortMoney(met)} of ${formatShortMoney(total)} met`,
			metSource && describeSource(metSource, metEnteredOn),
		),
	};
}

/**
 * Says where a figure came from.
 * @param {'plan' | 'claims' | 'member'} source
 * @param {string | null} [enteredOn] The ISO date of the member's correction.
 */
export function describeSource(source, enteredOn) {
	const label = SOURCE_LABELS[source];
	return enteredOn ? `${label} on ${formatShortDate(enteredOn)}` : label;
}
