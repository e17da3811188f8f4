import path from 'node:path';

import { extractMatches, readIosFile, readTargetSource, TARGET_NAMES } from './ios/projectFiles';
import { readPropertyList } from './ios/propertyList';
import { getTarget, listBuildPhaseFiles } from './ios/xcodeProject';

describe.each(TARGET_NAMES)('the property lists of %s', (targetName) => {
  it('register exactly the fonts that the target copies', () => {
    const fontFileNames = listBuildPhaseFiles(getTarget(targetName).getResourcesBuildPhase())
      .filter((filePath) => filePath.endsWith('.ttf'))
      .map((filePath) => path.basename(filePath));

    expect(readPropertyList(`${targetName}/Info.plist`).UIAppFonts).toEqual(fontFileNames);
  });

  it('grant only the App Group of the snapshot file', () => {
    const appGroups = extractMatches(readIosFile('Shared/SnapshotFile.swift'), /"(group\..+)"/g);

    expect(readPropertyList(`${targetName}/${targetName}.entitlements`)).toEqual({
      'com.apple.security.application-groups': appGroups,
    });
  });

  it('declare no tracking', () => {
    expect(readPropertyList(`${targetName}/PrivacyInfo.xcprivacy`).NSPrivacyTracking).toBe(false);
  });
});

describe("the app's Info.plist", () => {
  const appInfo = readPropertyList('Alongside/Info.plist');

  it('describes no permission except Face ID', () => {
    expect(Object.keys(appInfo).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSFaceIDUsageDescription',
    ]);
  });

  it('registers the URL scheme that the widgets open', () => {
    const widgetSource = readTargetSource('AlongsideWidgets', /\.swift$/);

    expect(appInfo.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: extractMatches(widgetSource, /"(\w+):\/\/today"/g) },
    ]);
  });

  it('names the scene delegate class', () => {
    const [className] = extractMatches(
      readTargetSource('Alongside', /\.swift$/),
      /class (\w+): .*UIWindowSceneDelegate/g,
    );

    expect(appInfo.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: `$(PRODUCT_MODULE_NAME).${className}` },
        ],
      },
    });
  });
});
