/** The style of a control that is raised within its track, such as the selected segment. */
export const CONTROL_SHADOW = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' };

/** The style of a view that overlays the map or a screen, such as a toast. */
export const OVERLAY_SHADOW = { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.22)' };

/** The style of a map pin. */
export const PIN_SHADOW = { boxShadow: '0 2px 5px rgba(0, 0, 0, 0.28)' };
