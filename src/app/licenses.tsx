export { LicensesScreen as default } from '../screens/Licenses';
