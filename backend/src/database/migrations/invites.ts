export const invites = '';
