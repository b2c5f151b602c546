import Svg, { Circle, G, Path } from 'react-native-svg';

const MARK_PROPS = { width: 20, height: 20, viewBox: '0 0 48 48', 'aria-hidden': true };

export function GoogleMark() {
	return (
		<Svg {...MARK_PROPS}>
			<G fill="none" strokeWidth={9}>
				<Path stroke="#ea4335" d="M36.7 9.9A19 19 0 0 0 7.1 15.4" />
				<Path stroke="#fbbc05" d="M7.1 15.4a19 19 0 0 0 0 17.2" />
				<Path stroke="#34a853" d="M7.1 32.6a19 19 0 0 0 29.1 6" />
				<Path stroke="#4285f4" d="M36.2 38.6A19 19 0 0 0 43 24.2H24" />
			</G>
		</Svg>
	);
}

export function FacebookMark() {
	return (
		<Svg {...MARK_PROPS}>
			<Circle cx={24} cy={24} r={24} fill="#0866ff" />
			<Path
				d="M24 48V19c0-4.4 2.2-6.4 6.4-6.4h4M14 27.5h19"
				fill="none"
				stroke="#ffffff"
				strokeWidth={7}
			/>
		</Svg>
	);
}
