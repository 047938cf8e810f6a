export { ImportScreen as default } from '../screens/Import';
