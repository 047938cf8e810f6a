// The exported web page's only script. `npm run generate:page-script` bundles it into the exporter.
import { forwardLinksToApp } from './links';
import { enablePhotoNavigation } from './photos';
import { stabilizeFragmentScrolling } from './scrolling';
import { enableSearch } from './search';
import { explainPlaybackErrors } from './voice-notes';

enableSearch();
enablePhotoNavigation();
explainPlaybackErrors();
stabilizeFragmentScrolling();
forwardLinksToApp();
