export const DEBOUNCE_MS = 300;
export const MIN_TERM_LENGTH = 2;
export const MAX_TERM_LENGTH = 80;

export const RADII_MILES = [5, 10, 25, 50];
export const DEFAULT_RADIUS_MILES = 25;

export const SEARCH_KINDS = {
	service: { label: 'Service', placeholder: 'MRI, X-ray, blood test…' },
	specialty: { label: 'Specialty', placeholder: 'Cardiology, pediatrics…' },
	doctor: { label: 'Doctor', placeholder: 'Doctor or facility name' },
};

export const SERVICE_CATEGORIES = {
	imaging: { label: 'Imaging', icon: 'scan-outline' },
	lab: { label: 'Lab tests', icon: 'flask-outline' },
	visit: { label: 'Visits', icon: 'medkit-outline' },
	preventive: { label: 'Preventive', icon: 'heart-outline' },
	procedure: { label: 'Procedures', icon: 'bandage-outline' },
	therapy: { label: 'Therapy', icon: 'walk-outline' },
	other: { label: 'Other care', icon: 'pulse-outline' },
};

export const SORT_LABELS = { cost: 'Cost', distance: 'Distance', rating: 'Rating' };
