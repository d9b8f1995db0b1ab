/** The server serves the web app on the API's own origin. */
export const defaultApiUrl = () => window.location.origin;
