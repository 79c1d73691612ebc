// What React Native and Expo give the app, and what the packaged VM is too old to have. Nothing here touches Date.
import './host';
import 'core-js/modules/es.array.at';
import 'core-js/modules/es.string.at-alternative';
import 'core-js/modules/es.string.is-well-formed';
import 'core-js/modules/web.atob';
import 'core-js/modules/web.structured-clone';
import 'core-js/modules/web.url';
import 'core-js/modules/web.url-search-params';
import 'fast-text-encoding';
