export const SIGN_IN_PROVIDER_NAMES = { google: 'Google', facebook: 'Facebook' };
