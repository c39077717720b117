// What a phone has and the command-line VM lacks. Nothing may be added here that a phone lacks too.
import { URL } from 'react-native/Libraries/Blob/URL';
import 'react-native/Libraries/Core/setUpGlobals';

class TextEncoder {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

/** A phone's has every zone and format. This one has what the calendar reader asks of UTC. */
class DateTimeFormat {
  constructor(_locale, { timeZone }) {
    if (timeZone !== 'UTC') throw new RangeError(`Unknown time zone ${timeZone}`);
  }

  format(instantMs) {
    return new Date(instantMs).toISOString().replace(/(\d+)-(\d+)-(\d+)T(.{8}).*/, '$2/$3/$1, $4');
  }
}

Object.assign(globalThis, {
  URL,
  TextEncoder,
  Intl: { DateTimeFormat, getCanonicalLocales: (locales = []) => [locales].flat() },
  queueMicrotask: (task) => void Promise.resolve().then(task),
});
