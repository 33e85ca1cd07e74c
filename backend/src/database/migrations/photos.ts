export const photos = '';
