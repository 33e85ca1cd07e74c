import '@expo/metro-runtime';
import { releaseAdapters } from '../../frontend/adapters';
import { launch } from '../../frontend/src/application/launch';
import { createLocalNotifications } from './localNotifications';

launch({ ...releaseAdapters, createNotifications: createLocalNotifications });
