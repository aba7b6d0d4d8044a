// What Metro bundles in place of an optional library. Those who import one catch this, as they would its absence.
throw new Error('This library is left out of the bundle: see metro.config.js');
