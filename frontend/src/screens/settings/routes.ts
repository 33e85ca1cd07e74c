import { route } from '../../shared/navigation/route';
import { AboutScreen } from './AboutScreen';
import { LicencesScreen } from './LicencesScreen';

export const settingsRoutes = {
  About: route('settings/about', () => AboutScreen),
  Licences: route('settings/about/licences', () => LicencesScreen),
};
