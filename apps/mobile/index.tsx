import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { createDeviceServices } from './src/device/deviceServices';

// The root layout hides the splash screen once the fonts and the journal have loaded.
void preventAutoHideAsync();

// Created outside React, because this also registers the background notification handler.
const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
