import { describeBookmark } from '@/lib/bookmarks/bookmarkText';
import { buildProvider, buildQuoteResponse, buildService } from '@/tests/fixtures/estimates';

test('the cost of a bookmarked screening is shown with its condition', () => {
	const service = buildService({ shortLabel: 'Mammogram', preventiveCondition: 'Free from 40.' });
	const snapshot = { provider: buildProvider(), cost: buildQuoteResponse({ service }) };

	const { subtitle } = describeBookmark({ target: 'provider', snapshot });

	expect(subtitle).toBe('Mammogram · When billed as preventive care');
});
