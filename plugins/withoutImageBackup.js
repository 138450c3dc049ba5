const { withAppDelegate } = require('expo/config-plugins');

const LAUNCHED = '    return super.application(application, didFinishLaunchingWithOptions:';

// The folder is the one that services/device/imageFiles.ts uses.
const EXCLUSION = `    var images = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("images", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: images, withIntermediateDirectories: true)
    try? images.setResourceValues(notBackedUp)

`;

/** Cards show the user's poems, and expo-file-system cannot keep a folder out of iCloud. */
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const { contents } = delegate.modResults;
    if (!contents.includes(LAUNCHED)) throw new Error('AppDelegate has no launch method to extend');
    if (!contents.includes(EXCLUSION)) {
      delegate.modResults.contents = contents.replace(LAUNCHED, EXCLUSION + LAUNCHED);
    }
    return delegate;
  });
