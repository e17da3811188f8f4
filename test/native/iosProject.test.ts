import { existsSync } from 'node:fs';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXFileReference } from '@bacons/xcode';

import { PREMIUM_PRODUCT_ID } from '@api/relayContract';

import {
  extractMatches,
  listIosFiles,
  listTargetFiles,
  readIosFile,
  TARGET_NAMES,
} from './ios/projectFiles';
import { getTarget, listBuildPhaseFiles, xcodeProject } from './ios/xcodeProject';

describe.each(TARGET_NAMES)('the %s target', (targetName) => {
  const target = getTarget(targetName);

  it('compiles exactly the sources in its directory and in Shared', () => {
    expect(listBuildPhaseFiles(target.getSourcesBuildPhase())).toEqual(
      listTargetFiles(targetName, /\.(swift|mm?)$/),
    );
  });

  it('copies exactly the resources in its directory, besides fonts', () => {
    const resourcePaths = listBuildPhaseFiles(target.getResourcesBuildPhase());

    expect(resourcePaths.filter((filePath) => !filePath.includes('/fonts/'))).toEqual(
      listTargetFiles(targetName, /\.(xcassets|xcstrings|xcprivacy|storyboard)$/),
    );
  });

  it.each(['Debug', 'Release'])('uses its own Info.plist and entitlements in %s', (name) => {
    const { buildConfigurations } = target.props.buildConfigurationList.props;
    const configuration = buildConfigurations.find((candidate) => candidate.props.name === name);

    expect(configuration?.props.buildSettings).toMatchObject({
      INFOPLIST_FILE: `${targetName}/Info.plist`,
      CODE_SIGN_ENTITLEMENTS: `${targetName}/${targetName}.entitlements`,
    });
  });
});

describe('the Xcode project', () => {
  const appTarget = getTarget('Alongside');

  it('references only files that exist', () => {
    const referencedPaths = [...xcodeProject.values()]
      .filter(PBXFileReference.is)
      .filter((reference) => reference.props.sourceTree === '<group>')
      .map((reference) => reference.getRealPath())
      .filter((filePath) => !filePath.includes('/Pods/'));

    expect(referencedPaths).not.toHaveLength(0);
    expect(referencedPaths.filter((filePath) => !existsSync(filePath))).toEqual([]);
  });

  it('copies every font into the app', () => {
    expect(listBuildPhaseFiles(appTarget.getResourcesBuildPhase())).toEqual(
      expect.arrayContaining(listIosFiles('../src/assets/fonts', /\.ttf$/)),
    );
  });

  it('builds the widget extension before the app', () => {
    expect(appTarget.getDependencyForTarget(getTarget('AlongsideWidgets'))).toBeDefined();
  });

  it('embeds the widget extension in the app', () => {
    const embedPhase = appTarget.getBuildPhase(PBXCopyFilesBuildPhase);

    expect(embedPhase?.props.files.map((file) => file.props.fileRef?.props.path)).toEqual([
      'AlongsideWidgets.appex',
    ]);
  });

  it('contains no signing team', () => {
    expect(readIosFile('Alongside.xcodeproj/project.pbxproj')).not.toContain('DEVELOPMENT_TEAM');
  });

  it('runs with a StoreKit configuration that sells the yearly product', () => {
    const [identifier = ''] = extractMatches(
      readIosFile('Alongside.xcodeproj/xcshareddata/xcschemes/Alongside.xcscheme'),
      /<StoreKitConfigurationFileReference\s+identifier = "(.+?)"/g,
    );
    // Xcode resolves the identifier against the workspace bundle.
    const configuration = JSON.parse(readIosFile(path.join('Alongside.xcworkspace', identifier)));

    expect(configuration.subscriptionGroups).toMatchObject([
      { subscriptions: [{ productID: PREMIUM_PRODUCT_ID, recurringSubscriptionPeriod: 'P1Y' }] },
    ]);
  });
});
