import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { listProviderFacts } from '@/lib/providers/providerText';

export function ProviderFacts({ provider }) {
	const facts = listProviderFacts(provider);

	if (facts.length === 0) {
		return null;
	}
	return (
		<ListGroup>
			{facts.map(({ text, icon, color }) => (
				<ListRow key={icon} title={text} leading={<Icon name={icon} color={color} />} />
			))}
		</ListGroup>
	);
}
