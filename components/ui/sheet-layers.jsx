// iOS leaves a blank sheet that cannot be closed when two nested native modals close together.
// So only the outermost sheet is a native modal, and whatever opens from it is an overlay in it.
import { Portal, PortalHost } from '@rn-primitives/portal';
import { createContext, use, useEffect, useEffectEvent, useId, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';

import { ToastHost } from '@/components/ui/toast';

const FADE_IN = FadeIn.duration(150);

const SheetContext = createContext(null);

export function useIsInSheet() {
	return use(SheetContext) !== null;
}

/** The iOS swipe and the Android back button close the top overlay, or else call `onClose`. */
export function SheetModal({ isOpen, onClose, children }) {
	const isMotionReduced = useReducedMotion();
	const hostName = useId();
	const [overlays, setOverlays] = useState([]);
	const topOverlay = overlays.at(-1);

	return (
		<Modal
			visible={isOpen}
			presentationStyle="pageSheet"
			animationType={isMotionReduced ? 'none' : 'slide'}
			onRequestClose={topOverlay?.close ?? onClose}
		>
			<SheetContext value={{ hostName, topOverlay, setOverlays }}>
				<View collapsable={false} aria-hidden={overlays.length > 0} className="flex-1">
					{children}
				</View>
				<PortalHost name={hostName} />
			</SheetContext>
			{/* A native modal covers the root layout's toasts. */}
			<ToastHost />
		</Modal>
	);
}

/** Covers the SheetModal that it is rendered in, and takes the same props. */
export function SheetOverlay({ isOpen, ...props }) {
	return isOpen ? <OpenOverlay {...props} /> : null;
}

function OpenOverlay({ onClose, children }) {
	const { hostName, topOverlay, setOverlays } = use(SheetContext);
	const id = useId();
	const requestClose = useEffectEvent(onClose);

	useEffect(() => {
		// The focused input is now covered.
		Keyboard.dismiss();
		setOverlays((overlays) => [...overlays, { id, close: () => requestClose() }]);
		return () => setOverlays((overlays) => overlays.filter((overlay) => overlay.id !== id));
	}, [id, setOverlays]);

	return (
		<Portal name={id} hostName={hostName}>
			<Animated.View
				key={id}
				aria-hidden={topOverlay?.id !== id}
				entering={FADE_IN}
				style={StyleSheet.absoluteFill}
			>
				{children}
			</Animated.View>
		</Portal>
	);
}
