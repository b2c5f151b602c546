import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { InsurerLogin } from '@/components/link/InsurerLogin';
import { getLink } from '@/stores/link';
import { createFakeAdapters } from '@/tests/createFakeAdapters';
import { buildLink } from '@/tests/fixtures/member';
import { renderWithProviders } from '@/tests/renderWithProviders';
import { buildApiError, getSentBodies, signInLinkedUser, stubApi } from '@/tests/stubApi';

jest.mock('@/api/client');

const ATTEMPT = {
	id: 'link-2',
	url: 'https://login.insurer.test/authorize',
	redirectUrl: 'https://api.test/callback',
};
const COMPLETION_ROUTE = 'POST /links/link-2/complete';

const onLinked = jest.fn();
const LoginView = (props) => <View testID="page" {...props} />;
const reportRedirect = (page) => page.props.onUrlChange(`${ATTEMPT.redirectUrl}?code=a&state=b`);

async function openLoginPage(completionReply) {
	await signInLinkedUser();
	stubApi({ 'POST /links': ATTEMPT, [COMPLETION_ROUTE]: completionReply });
	const adapters = { ...createFakeAdapters(), LoginView };
	renderWithProviders(<InsurerLogin insurerId="larkspur" onLinked={onLinked} />, adapters);
	return screen.findByTestId('page');
}

test('shows the host of the page that is open', async () => {
	const page = await openLoginPage();

	fireEvent(page, 'urlChange', 'https://sso.partner.test/login?next=login.insurer.test');

	expect(screen.getByLabelText('sso.partner.test, secure')).toBeVisible();
});

test('shows the loading progress of the page', async () => {
	const page = await openLoginPage();

	fireEvent(page, 'progress', 0.4);

	expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('posts the code once when the redirect is reported twice', async () => {
	const page = await openLoginPage(buildLink({ id: 'link-2' }));

	reportRedirect(page);
	reportRedirect(page);
	await waitFor(() => expect(onLinked).toHaveBeenCalled());

	expect(getSentBodies(COMPLETION_ROUTE)).toEqual([{ code: 'a', state: 'b', error: null }]);
});

test.each([
	['Access wasn’t allowed', buildApiError(400, 'link_denied')],
	['No active medical plan', buildApiError(400, 'no_active_coverage')],
	['Your insurer isn’t responding', buildApiError(503, 'insurer_unavailable')],
	['It took too long. Check your connection and try again.', new ApiError('timeout')],
])('explains a failure with "%s"', async (expected, error) => {
	reportRedirect(await openLoginPage(error));

	expect(await screen.findByText(expected)).toBeVisible();
});

test('explains a page that does not load', async () => {
	fireEvent(await openLoginPage(), 'error');

	expect(screen.getByText('Your insurer’s page didn’t load')).toBeVisible();
});

test('a failed relink leaves the previous link as it was', async () => {
	reportRedirect(await openLoginPage(buildApiError(400, 'link_failed')));
	await screen.findByRole('button', { name: 'Retry' });

	expect(getLink()).toMatchObject({ id: 'link-1', status: 'linked' });
});
