export { ViewerScreen as default } from '../../screens/Viewer';
