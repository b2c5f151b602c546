import { useEffect } from 'react';

/** Stands in for DeviceLoginView. In development, the redirect page posts its URL to its parent. */
export function FrameLoginView({ url, redirectUrl, onUrlChange, onProgress }) {
	useEffect(() => {
		function handleMessage({ origin, data }) {
			if (origin === new URL(redirectUrl).origin) {
				onUrlChange(data.url);
			}
		}
		window.addEventListener('message', handleMessage);
		return () => window.removeEventListener('message', handleMessage);
	}, [redirectUrl, onUrlChange]);

	return (
		<iframe
			title="Insurer login"
			src={url}
			style={{ flex: 1, border: 0 }}
			onLoad={() => onProgress(1)}
		/>
	);
}
