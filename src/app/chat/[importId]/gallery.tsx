export { GalleryScreen as default } from '../../../screens/Gallery';
