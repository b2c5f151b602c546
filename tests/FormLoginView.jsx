import { TextInput } from 'react-native';

import { submitInsurerLogin } from '@/dev/testMembers';

/** Stands in for DeviceLoginView. Submitting a username posts the insurer's real login form. */
export function FormLoginView({ url, onUrlChange }) {
	async function submitUsername({ nativeEvent }) {
		onUrlChange(await submitInsurerLogin(url, nativeEvent.text));
	}

	return <TextInput aria-label="Insurer username" onSubmitEditing={submitUsername} />;
}
