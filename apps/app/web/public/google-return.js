/* global location, window */
// Google sends its sign-in window here, with the answer in the fragment.
new BroadcastChannel('google-sign-in').postMessage(location.hash.slice(1));
window.history.replaceState(null, '', location.pathname);
window.close();
