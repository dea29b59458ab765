const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Frequency runs left to right on any phone. Mirrored, markers and taps would miss their bins. */
module.exports = function withLeftToRight(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] =
      'false';
    return mod;
  });
};
