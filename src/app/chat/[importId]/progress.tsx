export { ProgressScreen as default } from '../../../screens/Progress';
