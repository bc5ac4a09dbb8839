import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createPhoneServices } from '@/adapters/phone-services';
import { RootApp } from '@/presentation/root/root-app';

// ThemeProvider hides it once the fonts are loaded.
void SplashScreen.preventAutoHideAsync();

const services = createPhoneServices();

registerRootComponent(() => <RootApp services={services} />);
