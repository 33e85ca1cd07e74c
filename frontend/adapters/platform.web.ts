/** The web app talks to the server that delivered it. */
export const defaultServerUrl: string = location.origin;
