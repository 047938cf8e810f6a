export { ExportOptionsScreen as default } from '../../../screens/ExportOptions';
