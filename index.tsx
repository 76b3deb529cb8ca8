import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/shell/app-root';
import { createNativeServices } from '@/lib/device/native-services';

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
