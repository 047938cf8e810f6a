import { AppStack } from '../../components/AppStack';
import { useIncomingShares } from './use-incoming-shares';

export function RootNavigator() {
  useIncomingShares();
  return <AppStack />;
}
