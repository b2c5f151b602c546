import { Banner } from '@/components/ui/banner';

/** The condition under which a preventive `service` is free. Renders nothing for other services. */
export function PreventiveBanner({ service }) {
	if (!service.preventiveCondition) {
		return null;
	}
	return <Banner tone="success" icon="heart" message={service.preventiveCondition} />;
}
