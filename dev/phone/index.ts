import { createNativeServices } from '../../src/adapters/create-native-services';
import { registerApp } from '../../src/register-app';
import { createFakeAdsProvider } from '../fakes/fake-ads-provider';
import { createFakeCrashReporter } from '../fakes/fake-crash-reporter';

registerApp({ ...createNativeServices(), ads: createFakeAdsProvider(), crashReporter: createFakeCrashReporter() });
