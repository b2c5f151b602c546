import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names. Where two conflict, the later one wins. */
export function cn(...classNames) {
	return twMerge(clsx(classNames));
}
