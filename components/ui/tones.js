/** The colors of a badge or a banner, by tone. */
export const TONES = {
	neutral: { background: 'bg-track', text: 'text-foreground', iconColor: 'foreground' },
	info: { background: 'bg-accent', text: 'text-link', iconColor: 'link' },
	success: { background: 'bg-success-background', text: 'text-success', iconColor: 'success' },
	warning: { background: 'bg-warning-background', text: 'text-warning', iconColor: 'warning' },
};
