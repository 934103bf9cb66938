import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './browser/browserServices';
import { Preview } from './Preview';
import { getSampleDatabaseName, seedSampleStudio } from './sample/seedSampleStudio';

const usesSampleStudio = process.env.EXPO_PUBLIC_SAMPLE_STUDIO === '1';
const databaseName = usesSampleStudio ? getSampleDatabaseName(Date.now()) : 'print-studio-journal';
const services = createBrowserServices(databaseName);

registerRootComponent(() => (
  <Preview
    services={services}
    lockName={databaseName}
    prepareFiles={usesSampleStudio ? seedSampleStudio : undefined}
  />
));
