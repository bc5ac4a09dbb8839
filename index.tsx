import { registerRootComponent } from 'expo';

import { createPhoneServices } from '@/adapters/phone-services';
import { RootApp } from '@/presentation/root/root-app';

const services = createPhoneServices();

registerRootComponent(() => <RootApp services={services} />);
