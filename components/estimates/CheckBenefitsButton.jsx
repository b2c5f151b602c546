import { useState } from 'react';

import { BenefitsSheet } from '@/components/benefits/BenefitsSheet';
import { Button } from '@/components/ui/button';

export function CheckBenefitsButton({ category }) {
	const [isOpen, setIsOpen] = useState(false);

	return (
		<>
			<Button label="Check your benefits" size="small" onPress={() => setIsOpen(true)} />
			<BenefitsSheet isOpen={isOpen} category={category} onClose={() => setIsOpen(false)} />
		</>
	);
}
