import { route } from '../../shared/navigation/route';

export const settingsRoutes = {
  About: route('settings/about', () => import('./AboutScreen')),
  Licences: route('settings/about/licences', () => import('./LicencesScreen')),
};
