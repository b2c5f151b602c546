import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from '@/components/ui/field-error';

test('announces its message to screen readers', () => {
	render(<FieldError message="Location not found" />);

	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Location not found');
});
