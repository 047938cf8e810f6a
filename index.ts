import { createNativeServices } from './src/adapters/create-native-services';
import { registerApp } from './src/register-app';

registerApp(createNativeServices());
