import { z } from 'zod/v3';

import {
	MAX_TERM_LENGTH,
	MIN_TERM_LENGTH,
	RADII_MILES,
	SEARCH_KINDS,
	SERVICE_CATEGORIES,
} from '@/constants/search';

// These schemas also read route parameters, which are strings, with '' in place of null.
const optionalText = z
	.string()
	.nullish()
	.transform((text) => text || null);
const latitude = z.coerce.number().min(-90).max(90);
const longitude = z.coerce.number().min(-180).max(180);
const radiusMiles = z.coerce.number().refine((radius) => RADII_MILES.includes(radius));
const kind = z.enum(Object.keys(SEARCH_KINDS));

export const termSchema = z
	.string()
	.transform((text) => text.trim().replace(/\s+/g, ' '))
	.pipe(
		z
			.string()
			.min(MIN_TERM_LENGTH, `Type at least ${MIN_TERM_LENGTH} characters.`)
			.max(MAX_TERM_LENGTH, `Use ${MAX_TERM_LENGTH} characters or fewer.`),
	);

export const searchFormSchema = z.object({ term: termSchema });

export const searchSchema = z.object({
	kind,
	term: termSchema,
	termCode: optionalText,
	locationLabel: z.string(),
	city: optionalText,
	lat: latitude,
	lng: longitude,
	radiusMiles,
});

const recentFields = { id: z.string(), createdAt: z.string().datetime() };

export const recentSearchSchema = z.union([
	searchSchema.extend(recentFields),
	z.object({
		...recentFields,
		providerItem: z.object({ code: z.string(), label: z.string(), description: z.string() }),
	}),
]);

export const searchAreaSchema = z.object({
	place: z
		.object({ label: z.string(), city: optionalText, lat: latitude, lng: longitude })
		.nullable(),
	radiusMiles,
});

export const searchEntryParamsSchema = z.object({
	kind: kind.catch('service'),
	category: z.enum(Object.keys(SERVICE_CATEGORIES)).nullable().catch(null),
	term: z.string().catch(''),
});
