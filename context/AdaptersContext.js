import { createContext, use } from 'react';

/** @typedef {typeof import('@/adapters').deviceAdapters} Adapters */

export const AdaptersContext = createContext(null);

/**
 * Returns the platform services that the entry point passed to `registerApp`.
 * @returns {Adapters}
 */
export function useAdapters() {
	return use(AdaptersContext);
}
