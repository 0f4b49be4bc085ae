const { withAppDelegate } = require('expo/config-plugins');

const { SPARE_COPY_NAME } = require('../src/device/fileNames.json');

const LAUNCH_END = '    return super.application(application, didFinishLaunchingWithOptions:';

const EXCLUDE_LIBRARY = `    // The books can be installed again. They stay in backups until the user's rows have a copy.
    var libraryFolder = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    let spareCopy = URL.documentsDirectory.appendingPathComponent("${SPARE_COPY_NAME}")
    var backup = URLResourceValues()
    backup.isExcludedFromBackup = FileManager.default.fileExists(atPath: spareCopy.path)
    try? libraryFolder.setResourceValues(backup)

`;

/** Keeps the library out of iCloud backups. No Expo module can set that flag. */
module.exports = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(LAUNCH_END)) throw new Error('AppDelegate.swift has an unknown shape.');
    if (!contents.includes(EXCLUDE_LIBRARY)) {
      project.modResults.contents = contents.replace(LAUNCH_END, EXCLUDE_LIBRARY + LAUNCH_END);
    }
    return project;
  });
