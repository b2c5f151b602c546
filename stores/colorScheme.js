import { z } from 'zod/v3';
import { create } from 'zustand';

import { readValue, writeValue } from '@/lib/storage';

const STORAGE_KEY = 'colorScheme/v1';

/** `preference` is the phone's Appearance setting: 'system', 'light' or 'dark'. */
export const useColorSchemeStore = create(() => ({ preference: 'system' }));

/** Reads the stored preference at launch. */
export async function restoreColorScheme() {
	const preference = await readValue(STORAGE_KEY, z.enum(['light', 'dark']));
	useColorSchemeStore.setState({ preference: preference ?? 'system' });
}

/** Applies `preference` at once, and rejects if it cannot be stored. */
export function saveColorScheme(preference) {
	useColorSchemeStore.setState({ preference });
	return writeValue(STORAGE_KEY, preference);
}
