/** The server's Apple callback redirects to this URL. */
export const AUTH_RETURN_URL = 'shipiao://auth';
