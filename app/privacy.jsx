import { Fragment } from 'react';

import { InfoRow } from '@/components/app/InfoRow';
import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { PRIVACY_SECTIONS } from '@/constants/privacy';

export default function PrivacyScreen() {
	return (
		<Screen>
			<Text variant="title">How we protect your data</Text>
			<Text variant="muted">
				We use your data only to estimate your costs. Forecost has no ads and no analytics.
			</Text>
			{PRIVACY_SECTIONS.map(({ title, points }) => (
				<Fragment key={title}>
					<SectionHeading title={title} />
					<ListGroup>
						{points.map((point) => (
							<InfoRow key={point.title} {...point} />
						))}
					</ListGroup>
				</Fragment>
			))}
		</Screen>
	);
}
