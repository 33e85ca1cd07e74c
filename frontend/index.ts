import { releaseAdapters } from './adapters';
import { keepAppForOfflineUse } from './adapters/offlineShell';
import { launch } from './src/application/launch';

launch(releaseAdapters);
keepAppForOfflineUse();
