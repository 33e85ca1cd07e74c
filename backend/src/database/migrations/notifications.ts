export const notifications = '';
